import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { EmptyState } from "../../components/EmptyState";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import type { RootScreenProps } from "../../navigation/routes";
import { selectProjectById } from "../../store/projectsSlice";
import { activateProject } from "../../store/projectThunks";
import type { Capture } from "../../types/records";

const HEADING = { icon: "compare", title: "Two photos needed" } as const;

interface CompareEmptyStateProps {
  /** Undefined selects the whole library. */
  projectId: string | null | undefined;
  /** The only photo, if there is one. */
  photo: Capture | undefined;
}

export function CompareEmptyState({ projectId, photo }: CompareEmptyStateProps): ReactElement {
  const navigation = useNavigation<RootScreenProps<"Compare">["navigation"]>();
  const dispatch = useAppDispatch();
  const isArchived = useAppSelector(
    (state) => selectProjectById(state, projectId ?? null)?.archived === true,
  );

  function openCamera(): void {
    if (projectId !== undefined) dispatch(activateProject(projectId));
    navigation.popTo("Camera");
  }

  if (photo && photo.tag !== "after" && photo.lastVerify !== "missing") {
    return (
      <EmptyState
        {...HEADING}
        message="You have one so far. When the work is done, take the After photo from the same spot."
        action={{
          label: "Take the After photo",
          icon: "camera-outline",
          onPress: () => navigation.replace("Camera", { beforeId: photo.id }),
        }}
      />
    );
  }
  return (
    <EmptyState
      {...HEADING}
      message="Take one photo before the work and one after, then compare them here."
      action={isArchived ? undefined : { label: "Take photos", icon: "camera-outline", onPress: openCamera }}
    />
  );
}
