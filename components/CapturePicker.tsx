import type { ReactElement } from "react";

import type { CaptureSelection } from "../domain/captureSelection";
import { useCaptureSelection, useSelectedCount } from "../hooks/useCaptureSelection";
import { AppButton } from "./AppButton";
import { BottomBar } from "./BottomBar";
import { CaptureList, type SuggestedCaptures } from "./CaptureList/CaptureList";
import { formatSelectedCount, SelectAllButton } from "./CaptureSelectionBar/SelectAllButton";
import { EmptyState } from "./EmptyState";
import { FullScreenModal } from "./FullScreenModal";
import { ScreenBar } from "./ScreenBar";

interface PickerProps {
  title: string;
  /** Newest first. Must keep its identity between renders, as must `suggested`. */
  captureIds: readonly string[];
  suggested?: SuggestedCaptures;
  /** Called on Close or Back. */
  onClose: () => void;
}

interface SinglePickerProps extends PickerProps {
  mode: "one";
  onPick: (captureId: string) => void;
}

interface MultiplePickerProps extends PickerProps {
  mode: "many";
  initialIds: readonly string[];
  /** Receives at least one ID, in the order of `captureIds`. */
  onConfirm: (captureIds: string[]) => void;
}

function PickerList({
  captureIds,
  suggested,
  selection,
  onPick,
}: PickerProps & { selection?: CaptureSelection; onPick?: (captureId: string) => void }): ReactElement {
  if (captureIds.length === 0) {
    return (
      <EmptyState
        icon="image-multiple-outline"
        title="Nothing to choose from"
        message="Photos and videos you take appear here."
      />
    );
  }
  return (
    <CaptureList
      layout="grid"
      captureIds={captureIds}
      suggested={suggested}
      selection={selection}
      onPressCapture={onPick}
    />
  );
}

function SinglePicker(props: SinglePickerProps): ReactElement {
  return (
    <>
      <ScreenBar title={props.title} leading="close" onLeadingPress={props.onClose} />
      <PickerList {...props} />
    </>
  );
}

function SelectionHeading({
  title,
  selection,
  onClose,
}: PickerProps & { selection: CaptureSelection }): ReactElement {
  return (
    <ScreenBar
      title={title}
      subtitle={formatSelectedCount(useSelectedCount(selection))}
      leading="close"
      onLeadingPress={onClose}
      actions={<SelectAllButton selection={selection} />}
    />
  );
}

function ConfirmButton({
  selection,
  onConfirm,
}: MultiplePickerProps & { selection: CaptureSelection }): ReactElement {
  const isEmpty = useSelectedCount(selection) === 0;
  return <AppButton label="Done" isDisabled={isEmpty} onPress={() => onConfirm(selection.getIds())} />;
}

function MultiplePicker(props: MultiplePickerProps): ReactElement {
  const selection = useCaptureSelection(props.captureIds, props.initialIds);
  return (
    <>
      <SelectionHeading {...props} selection={selection} />
      <PickerList {...props} selection={selection} />
      <BottomBar>
        <ConfirmButton {...props} selection={selection} />
      </BottomBar>
    </>
  );
}

/** A full-screen grid for choosing one capture or many. It is open while mounted. */
export function CapturePicker(props: SinglePickerProps | MultiplePickerProps): ReactElement {
  return (
    <FullScreenModal title={props.title} onClose={props.onClose}>
      {props.mode === "one" ? <SinglePicker {...props} /> : <MultiplePicker {...props} />}
    </FullScreenModal>
  );
}
