import type { ShareAction } from "../../types/sharing";

export const ACTION_LABELS: Record<ShareAction, string> = { share: "Share", save: "Save" };
