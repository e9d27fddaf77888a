import type { ReactElement } from "react";

import { Card } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { Sheet } from "../../components/Sheet";
import { NO_TAG_LABEL } from "../../components/TagControl";
import { TAG_LABELS } from "../../constants/messages";
import { useAppDispatch } from "../../hooks/useAppStore";
import { useToast } from "../../hooks/useToast";
import { editCaptures } from "../../store/editThunks";
import type { Capture, CaptureTag } from "../../types/records";
import { usePairActions } from "./usePairActions";

const TAG_CHOICES: readonly { tag: CaptureTag | null; title: string; subtitle?: string }[] = [
  { tag: "before", title: "Set as Before", subtitle: "How it looked before the work" },
  { tag: "after", title: "Set as After", subtitle: "The finished work" },
  { tag: null, title: NO_TAG_LABEL },
];

interface BeforeAfterSheetProps {
  capture: Capture;
  onClose: () => void;
}

/** Open while mounted. */
export function BeforeAfterSheet({ capture, onClose }: BeforeAfterSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { actions } = usePairActions(capture);

  function applyTag(tag: CaptureTag | null): void {
    if (tag !== capture.tag) {
      dispatch(editCaptures([capture.id], { tag }));
      showToast(tag === null ? "Tag removed" : `Tagged ${TAG_LABELS[tag]}`);
    }
    onClose();
  }

  return (
    <Sheet isVisible title="Before/After" onDismiss={onClose}>
      <Card>
        {TAG_CHOICES.map(({ tag, title, subtitle }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            isChecked={tag === capture.tag}
            onPress={() => applyTag(tag)}
          />
        ))}
      </Card>
      {actions.length > 0 && (
        <Card>
          {actions.map(({ label, description, icon, onPress }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={description}
              icon={icon}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
        </Card>
      )}
    </Sheet>
  );
}
