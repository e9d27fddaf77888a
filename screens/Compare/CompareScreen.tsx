import { type ReactElement, useMemo } from "react";

import { EmptyState } from "../../components/EmptyState";
import { ListSkeleton } from "../../components/ListSkeleton";
import { Screen } from "../../components/Screen";
import { ScreenBar } from "../../components/ScreenBar";
import { useAppSelector } from "../../hooks/useAppStore";
import type { RootScreenProps } from "../../navigation/routes";
import { selectScopeCaptures } from "../../store/compareSelectors";
import { selectLoadStatus } from "../../store/sessionSlice";
import { CompareContent } from "./CompareContent";

export function CompareScreen({ navigation, route }: RootScreenProps<"Compare">): ReactElement {
  const isLoaded = useAppSelector(selectLoadStatus) === "ready";
  const captures = useAppSelector((state) => selectScopeCaptures(state, route.params.projectId));
  const [firstPhoto, secondPhoto] = useMemo(
    () => captures.filter(({ kind }) => kind === "photo"),
    [captures],
  );

  if (isLoaded && secondPhoto) return <CompareContent params={route.params} />;

  const isBeforeAvailable = firstPhoto && firstPhoto.tag !== "after" && firstPhoto.lastVerify !== "missing";
  return (
    <Screen>
      <ScreenBar title="Compare" />
      {isLoaded ? (
        <EmptyState
          icon="compare"
          title="Two photos needed"
          message={
            isBeforeAvailable
              ? "You have one so far. When the work is done, take the After photo from the same spot."
              : "Take one photo before the work and one after, then compare them here."
          }
          action={
            isBeforeAvailable
              ? {
                  label: "Take the After photo",
                  icon: "camera-outline",
                  onPress: () => navigation.replace("Camera", { beforeId: firstPhoto.id }),
                }
              : { label: "Open camera", icon: "camera-outline", onPress: () => navigation.popTo("Camera") }
          }
        />
      ) : (
        <ListSkeleton label="Loading photos" />
      )}
    </Screen>
  );
}
