import { useRef, useState, type ReactElement } from "react";
import type { TextInput } from "react-native";

import { AppButton } from "../../components/AppButton";
import { AppIconButton } from "../../components/AppIconButton";
import { BottomBar } from "../../components/BottomBar";
import { Card } from "../../components/Card";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { DiscardDialog } from "../../components/DiscardDialog";
import { Screen } from "../../components/Screen";
import { ScreenBar } from "../../components/ScreenBar";
import { ScreenScrollView } from "../../components/ScreenScrollView";
import { TemplateEditor } from "../../components/TemplateEditor";
import { TextField } from "../../components/TextField";
import { MAX_PRESET_NAME_LENGTH } from "../../constants/limits";
import { hasValueErrors, listFormEntries, toPresetValues } from "../../domain/presetForm";
import { useAppDispatch } from "../../hooks/useAppStore";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useToast } from "../../hooks/useToast";
import type { RootScreenProps } from "../../navigation/routes";
import { activatePreset, deletePreset, savePreset } from "../../store/presetThunks";
import { CategoryField } from "./CategoryField";
import { DefaultValuesCard } from "./DefaultValuesCard";
import { ScopeField } from "./ScopeField";
import { usePresetForm } from "./usePresetForm";

export function PresetEditScreen({ navigation, route }: RootScreenProps<"PresetEdit">): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { preset, project, form, context, errors, hasChanges, updateForm, startCopy } = usePresetForm(
    route.params.presetId ?? null,
  );
  const discardGuard = useDiscardGuard(hasChanges);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isEditingValues, setIsEditingValues] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const nameRef = useRef<TextInput>(null);
  const categoryRef = useRef<TextInput>(null);
  const templateRef = useRef<TextInput>(null);
  const entries = listFormEntries(form, context);

  function leaveScreen(): void {
    discardGuard.allowLeaving();
    navigation.goBack();
  }

  function commitPreset(): void {
    const { id } = dispatch(savePreset(toPresetValues(form, context), preset?.id ?? null));
    if (route.params.activatesPreset) dispatch(activatePreset(id));
    leaveScreen();
  }

  /** Focusing an invalid field scrolls it into view. */
  function submitForm(): void {
    setHasSubmitted(true);
    if (hasValueErrors(errors)) setIsEditingValues(true);

    if (errors.name) nameRef.current?.focus();
    else if (errors.category) categoryRef.current?.focus();
    else if (errors.template) templateRef.current?.focus();
    else if (hasValueErrors(errors)) showToast("Not saved yet. Check the default values.");
    else commitPreset();
  }

  function duplicatePreset(): void {
    startCopy();
    showToast("This is a copy. Save it to keep it.");
  }

  function confirmDelete(presetId: string): void {
    setIsConfirmingDelete(false);
    dispatch(deletePreset(presetId));
    leaveScreen();
    showToast("Preset deleted");
  }

  return (
    <Screen>
      <ScreenBar
        title={preset ? "Edit preset" : "New preset"}
        leading="close"
        actions={
          preset && (
            <>
              <AppIconButton icon="content-duplicate" label="Duplicate preset" onPress={duplicatePreset} />
              <AppIconButton
                icon="trash-can-outline"
                label="Delete preset"
                onPress={() => setIsConfirmingDelete(true)}
              />
            </>
          )
        }
      />
      <ScreenScrollView>
        <TextField
          ref={nameRef}
          label="Name"
          value={form.name}
          error={hasSubmitted ? errors.name : null}
          characterLimit={MAX_PRESET_NAME_LENGTH}
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => categoryRef.current?.focus()}
          onChangeText={(name) => updateForm({ name })}
        />
        <CategoryField
          inputRef={categoryRef}
          category={form.category}
          error={errors.category}
          presets={context.otherPresets}
          onChange={(category) => updateForm({ category })}
        />
        <ScopeField
          project={project}
          projectId={form.projectId}
          onChange={(projectId) => updateForm({ projectId })}
        />
        <DefaultValuesCard
          form={form}
          entries={entries}
          workFields={context.workFields}
          errors={errors}
          hasSubmitted={hasSubmitted}
          isEditing={isEditingValues}
          onEditingChange={setIsEditingValues}
          onChange={updateForm}
        />
        <Card title="File name" isPadded>
          <TemplateEditor
            inputRef={templateRef}
            template={form.template}
            projectId={project?.id ?? null}
            preset={{ name: form.name.trim(), entries }}
            onChange={(template) => updateForm({ template })}
          />
        </Card>
      </ScreenScrollView>
      <BottomBar>
        <AppButton label="Save preset" onPress={submitForm} />
      </BottomBar>
      {preset && (
        <ConfirmDialog
          isVisible={isConfirmingDelete}
          isDestructive
          icon="trash-can-outline"
          title={`Delete “${preset.name}”?`}
          message="Photos and videos taken with this preset keep their details and file names."
          confirmLabel="Delete"
          onConfirm={() => confirmDelete(preset.id)}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
      <DiscardDialog {...discardGuard.dialogProps} />
    </Screen>
  );
}
