import type { ReactElement } from "react";

import { ListSkeleton } from "../../components/ListSkeleton";
import { Screen } from "../../components/Screen";
import { ScreenBar } from "../../components/ScreenBar";
import { useAppSelector } from "../../hooks/useAppStore";
import type { RootScreenProps } from "../../navigation/routes";
import { selectProjectById } from "../../store/projectsSlice";
import { selectLoadStatus } from "../../store/sessionSlice";
import { ExportSteps } from "./ExportSteps";

export function ExportScreen({ route: { params } }: RootScreenProps<"Export">): ReactElement {
  const isLoaded = useAppSelector(selectLoadStatus) === "ready";
  const project = useAppSelector((state) => selectProjectById(state, params.projectId ?? null));
  return (
    <Screen>
      <ScreenBar title="Export" subtitle={project?.name} leading="close" />
      {isLoaded ? <ExportSteps {...params} /> : <ListSkeleton label="Loading captures" />}
    </Screen>
  );
}
