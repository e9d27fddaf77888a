import { useCallback, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppButton } from "../../components/AppButton";
import { CaptureList } from "../../components/CaptureList/CaptureList";
import { Chip } from "../../components/Chip";
import { EmptyState } from "../../components/EmptyState";
import { ListSkeleton } from "../../components/ListSkeleton";
import { Screen } from "../../components/Screen";
import { ScreenBar } from "../../components/ScreenBar";
import { VerificationDialogs } from "../../components/VerificationDialogs";
import { spacing } from "../../constants/theme";
import { useAppSelector } from "../../hooks/useAppStore";
import { useBatchVerification } from "../../hooks/useBatchVerification";
import { useProblemFilter } from "../../hooks/useProblemFilter";
import type { RootScreenProps } from "../../navigation/routes";
import { selectCaptureIds } from "../../store/capturesSlice";
import { selectLoadStatus } from "../../store/sessionSlice";

export function LibraryScreen({ navigation }: RootScreenProps<"Library">): ReactElement {
  const isLoaded = useAppSelector(selectLoadStatus) === "ready";
  const captureIds = useAppSelector(selectCaptureIds);
  const problemFilter = useProblemFilter(captureIds);
  const verification = useBatchVerification();
  const hasCaptures = isLoaded && captureIds.length > 0;

  const filteredIds = problemFilter.isActive ? problemFilter.visibleIds : undefined;
  const openCapture = useCallback(
    (captureId: string) => navigation.navigate("CaptureDetail", { captureId, captureIds: filteredIds }),
    [navigation, filteredIds],
  );

  function verifyAll(): Promise<void> {
    problemFilter.clear();
    return verification.start(captureIds);
  }

  return (
    <Screen>
      <ScreenBar
        title="Library"
        actions={
          hasCaptures && (
            <AppButton label="Verify all" icon="shield-search" variant="text" isCompact onPress={verifyAll} />
          )
        }
      />
      {!isLoaded && <ListSkeleton label="Loading captures" />}
      {isLoaded && !hasCaptures && (
        <EmptyState
          icon="image-multiple-outline"
          title="No captures yet"
          message="Photos and videos you take appear here, sorted by day."
          action={{ label: "Open camera", icon: "camera-outline", onPress: () => navigation.popTo("Camera") }}
        />
      )}
      {problemFilter.isActive && (
        <View style={styles.chips}>
          <Chip label="Needs a look" trailing="remove" isSelected onPress={problemFilter.clear} />
        </View>
      )}
      {hasCaptures && (
        <CaptureList
          // A changed filter starts at the top of its list.
          key={String(problemFilter.isActive)}
          captureIds={problemFilter.visibleIds}
          onPressCapture={openCapture}
        />
      )}
      <VerificationDialogs verification={verification} onShowProblems={problemFilter.showProblems} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
