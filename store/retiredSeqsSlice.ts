import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { getSeqKey } from "../domain/nameIndex";
import type { Capture, RetiredSeq } from "../types/records";
import { smallCollectionsLoaded } from "./loadActions";

export const retiredSeqsSlice = createSlice({
  name: "retiredSeqs",
  initialState: [] as RetiredSeq[],
  reducers: {
    /** The payload holds captures as they were before a delete or a move to another project. */
    seqsRetired(retiredSeqs, action: PayloadAction<Capture[]>) {
      const retiredByKey = new Map(retiredSeqs.map((retired) => [retired.id, retired]));
      for (const capture of action.payload) {
        const id = getSeqKey(capture);
        if (capture.seq > (retiredByKey.get(id)?.seq ?? 0)) retiredByKey.set(id, { id, seq: capture.seq });
      }
      return [...retiredByKey.values()];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(smallCollectionsLoaded, (_retiredSeqs, action) => action.payload.retiredSeqs);
  },
});

export const { seqsRetired } = retiredSeqsSlice.actions;
