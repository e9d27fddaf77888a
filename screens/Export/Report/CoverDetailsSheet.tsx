import type { ReactElement } from "react";

import { AppButton } from "../../../components/AppButton";
import { Footnote } from "../../../components/Footnote";
import { Sheet } from "../../../components/Sheet";
import { TextField } from "../../../components/TextField";
import { MAX_COVER_NAME_LENGTH, MAX_FIELD_VALUE_LENGTH } from "../../../constants/limits";
import { DEFAULT_REPORT_TITLE } from "../../../domain/report/coverPage";
import type { CoverDetails } from "../../../types/report";

interface CoverDetailsSheetProps {
  isVisible: boolean;
  details: CoverDetails;
  /** Called on each keystroke, so that closing the sheet in any way keeps the text. */
  onChange: (changes: Partial<CoverDetails>) => void;
  onClose: () => void;
}

const FIELDS = [
  { key: "title", label: "Title", maxLength: MAX_COVER_NAME_LENGTH },
  { key: "client", label: "Client", maxLength: MAX_FIELD_VALUE_LENGTH },
  { key: "site", label: "Site", maxLength: MAX_FIELD_VALUE_LENGTH },
  { key: "company", label: "Your company", maxLength: MAX_COVER_NAME_LENGTH },
  { key: "preparedBy", label: "Prepared by", maxLength: MAX_COVER_NAME_LENGTH },
] as const;

export function CoverDetailsSheet({
  isVisible,
  details,
  onChange,
  onClose,
}: CoverDetailsSheetProps): ReactElement {
  return (
    <Sheet
      isVisible={isVisible}
      title="Cover details"
      onDismiss={onClose}
      footer={<AppButton label="Done" onPress={onClose} />}
    >
      {FIELDS.map(({ key, label, maxLength }) => (
        <TextField
          key={key}
          label={label}
          value={details[key]}
          onChangeText={(text) => onChange({ [key]: text })}
          placeholder={key === "title" ? DEFAULT_REPORT_TITLE : undefined}
          maxLength={maxLength}
          autoCapitalize="words"
          returnKeyType="done"
        />
      ))}
      <Footnote text="Your company and name are kept for next time." />
    </Sheet>
  );
}
