import type { ReactElement } from "react";

import { ListSkeleton } from "../../components/ListSkeleton";
import { Screen } from "../../components/Screen";
import { useAppSelector } from "../../hooks/useAppStore";
import type { RootScreenProps } from "../../navigation/routes";
import { selectLoadStatus } from "../../store/sessionSlice";
import { ExportBar } from "./ExportBar";
import { ExportSteps } from "./ExportSteps";

export function ExportScreen({ route: { params } }: RootScreenProps<"Export">): ReactElement {
  const isLoaded = useAppSelector(selectLoadStatus) === "ready";
  return (
    <Screen>
      {isLoaded ? (
        <ExportSteps {...params} />
      ) : (
        <>
          <ExportBar projectId={params.projectId} />
          <ListSkeleton label="Loading captures" />
        </>
      )}
    </Screen>
  );
}
