import { useRef, useState, type ReactElement } from "react";
import type { TextInput } from "react-native";

import { AppButton } from "../../components/AppButton";
import { BottomBar } from "../../components/BottomBar";
import { Card } from "../../components/Card";
import { DiscardDialog } from "../../components/DiscardDialog";
import { Footnote } from "../../components/Footnote";
import { Screen } from "../../components/Screen";
import { ScreenBar } from "../../components/ScreenBar";
import { ScreenScrollView } from "../../components/ScreenScrollView";
import { TemplateEditor } from "../../components/TemplateEditor";
import { DEFAULT_SETTINGS } from "../../constants/defaults";
import { getTemplateError } from "../../domain/fileNameTemplate";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import type { RootScreenProps } from "../../navigation/routes";
import { selectSettings, settingsChanged } from "../../store/settingsSlice";

export function DefaultTemplateScreen({ navigation }: RootScreenProps<"DefaultTemplate">): ReactElement {
  const dispatch = useAppDispatch();
  const { defaultTemplate, activeProjectId } = useAppSelector(selectSettings);
  const [template, setTemplate] = useState(defaultTemplate);
  const discardGuard = useDiscardGuard(template !== defaultTemplate);
  const inputRef = useRef<TextInput>(null);

  function saveTemplate(): void {
    if (getTemplateError(template) !== null) {
      inputRef.current?.focus();
      return;
    }
    dispatch(settingsChanged({ defaultTemplate: template.trim() }));
    discardGuard.allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenBar
        title="File names"
        leading="close"
        actions={
          template !== DEFAULT_SETTINGS.defaultTemplate && (
            <AppButton
              label="Reset"
              variant="text"
              isCompact
              onPress={() => setTemplate(DEFAULT_SETTINGS.defaultTemplate)}
            />
          )
        }
      />
      <ScreenScrollView>
        <Card isPadded>
          <TemplateEditor
            inputRef={inputRef}
            template={template}
            projectId={activeProjectId}
            preset={null}
            onChange={setTemplate}
          />
        </Card>
        <Footnote text="Names new captures when no preset is chosen, and is the starting point for new presets. Captures you already have keep their names." />
        <Footnote text="Number starts at 1 each day in each project. Anything other than A–Z, 0–9, - and _ becomes a dash, so that names work on every computer." />
      </ScreenScrollView>
      <BottomBar>
        <AppButton label="Save template" onPress={saveTemplate} />
      </BottomBar>
      <DiscardDialog {...discardGuard.dialogProps} />
    </Screen>
  );
}
