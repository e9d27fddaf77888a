import type { IconName } from "../../components/Icon";
import type { WorkFieldType } from "../../types/records";

export const FIELD_TYPE_STYLES: Record<WorkFieldType, { label: string; icon: IconName }> = {
  text: { label: "Text", icon: "format-text" },
  number: { label: "Number", icon: "pound" },
  choice: { label: "Choice", icon: "format-list-bulleted" },
};
