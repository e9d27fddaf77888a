import type { ReactElement } from "react";

import { ListSkeleton } from "../../components/ListSkeleton";
import { Screen } from "../../components/Screen";
import { ScreenBar } from "../../components/ScreenBar";
import { isValidPair } from "../../domain/pairs";
import { useAppSelector } from "../../hooks/useAppStore";
import type { RootScreenProps } from "../../navigation/routes";
import { selectScopeCaptures } from "../../store/compareSelectors";
import { selectLoadStatus } from "../../store/sessionSlice";
import { CompareContent } from "./CompareContent";
import { CompareEmptyState } from "./CompareEmptyState";

export function CompareScreen({ route: { params } }: RootScreenProps<"Compare">): ReactElement {
  const isLoaded = useAppSelector(selectLoadStatus) === "ready";
  const captures = useAppSelector((state) => selectScopeCaptures(state, params.projectId));
  const firstPhoto = captures.find(({ kind }) => kind === "photo");
  const hasTwoPhotos =
    firstPhoto !== undefined && captures.some((capture) => isValidPair(firstPhoto, capture));

  if (isLoaded && hasTwoPhotos) return <CompareContent params={params} />;
  return (
    <Screen>
      <ScreenBar title="Compare" />
      {isLoaded ? (
        <CompareEmptyState projectId={params.projectId} photo={firstPhoto} />
      ) : (
        <ListSkeleton label="Loading photos" />
      )}
    </Screen>
  );
}
