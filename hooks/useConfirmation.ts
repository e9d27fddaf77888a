import { useState } from "react";

export interface PendingConfirmation<Details> {
  details: Details;
  confirm: () => void;
  cancel: () => void;
}

/** Lets an async flow await a dialog: render the dialog while the pending confirmation is not null. */
export function useConfirmation<Details>(): [
  pending: PendingConfirmation<Details> | null,
  requestConfirmation: (details: Details) => Promise<boolean>,
] {
  const [pending, setPending] = useState<PendingConfirmation<Details> | null>(null);

  async function requestConfirmation(details: Details): Promise<boolean> {
    const isConfirmed = await new Promise<boolean>((resolve) => {
      setPending({ details, confirm: () => resolve(true), cancel: () => resolve(false) });
    });
    setPending(null);
    return isConfirmed;
  }

  return [pending, requestConfirmation];
}
