import { configureStore, type Store } from "@reduxjs/toolkit";

import type { DeviceServices } from "../types/device";
import { capturesReducer } from "./capturesSlice";
import { exportJobsSlice } from "./exportJobsSlice";
import { pairsSlice } from "./pairsSlice";
import { createPersistenceMiddleware } from "./persistence";
import { presetsSlice } from "./presetsSlice";
import { projectsSlice } from "./projectsSlice";
import { retiredSeqsSlice } from "./retiredSeqsSlice";
import { INITIAL_SESSION, sessionSlice } from "./sessionSlice";
import { settingsSlice } from "./settingsSlice";
import { createThunkContext } from "./thunkContext";
import type { AppDispatch, RootState } from "./types";

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(device: DeviceServices): AppStore {
  const context = createThunkContext(device);
  return configureStore({
    reducer: {
      session: sessionSlice.reducer,
      settings: settingsSlice.reducer,
      projects: projectsSlice.reducer,
      presets: presetsSlice.reducer,
      captures: capturesReducer,
      retiredSeqs: retiredSeqsSlice.reducer,
      pairs: pairsSlice.reducer,
      exportJobs: exportJobsSlice.reducer,
    },
    preloadedState: { session: { ...INITIAL_SESSION, locale: device.locale } },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks traverse the whole library on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createPersistenceMiddleware(context)),
  });
}
