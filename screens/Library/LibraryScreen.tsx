import { useCallback, type ReactElement } from "react";

import { CaptureList } from "../../components/CaptureList/CaptureList";
import { CaptureSelectionActions } from "../../components/CaptureSelectionBar/CaptureSelectionActions";
import { CaptureSelectionBar } from "../../components/CaptureSelectionBar/CaptureSelectionBar";
import { EmptyState } from "../../components/EmptyState";
import { ListSkeleton } from "../../components/ListSkeleton";
import { Screen } from "../../components/Screen";
import { VerificationDialogs } from "../../components/VerificationDialogs";
import { useAppSelector } from "../../hooks/useAppStore";
import { useBatchVerification } from "../../hooks/useBatchVerification";
import { useCaptureSelection } from "../../hooks/useCaptureSelection";
import { useFocusedSelector } from "../../hooks/useFocusedSelector";
import type { RootScreenProps } from "../../navigation/routes";
import { selectCaptureIds } from "../../store/capturesSlice";
import { selectLoadStatus } from "../../store/sessionSlice";
import { selectSettings } from "../../store/settingsSlice";
import { CaptureSearchField } from "./CaptureSearchField";
import { FilterChips } from "./FilterChips";
import { LibraryActions } from "./LibraryActions";
import { MediaTabs } from "./MediaTabs";
import { NoMatches } from "./NoMatches";
import { useLibraryFilters } from "./useLibraryFilters";

export function LibraryScreen({ navigation }: RootScreenProps<"Library">): ReactElement {
  const isLoaded = useAppSelector(selectLoadStatus) === "ready";
  const layout = useAppSelector((state) => selectSettings(state).libraryLayout);
  const captureIds = useFocusedSelector(selectCaptureIds);
  const filters = useLibraryFilters(captureIds);
  const { filter, query, setQuery, visibleIds } = filters;
  const selection = useCaptureSelection(visibleIds);
  const verification = useBatchVerification();
  const hasCaptures = isLoaded && captureIds.length > 0;

  const filteredIds = visibleIds === captureIds ? undefined : visibleIds;
  const openCapture = useCallback(
    (captureId: string) => navigation.navigate("CaptureDetail", { captureId, captureIds: filteredIds }),
    [navigation, filteredIds],
  );

  function verifyAll(): Promise<void> {
    filters.clearProblems();
    return verification.start(captureIds);
  }

  function renderContent(): ReactElement {
    if (!isLoaded) return <ListSkeleton label="Loading captures" />;
    if (!hasCaptures) {
      return (
        <EmptyState
          icon="image-multiple-outline"
          title="No captures yet"
          message="Photos and videos you take appear here, sorted by day."
          action={{ label: "Open camera", icon: "camera-outline", onPress: () => navigation.popTo("Camera") }}
        />
      );
    }
    if (visibleIds.length === 0) return <NoMatches query={query} onClear={filters.clearAll} />;
    return (
      <CaptureList
        // Changed criteria start at the top of their list.
        key={filters.criteriaKey}
        captureIds={visibleIds}
        captures={filters.visibleCaptures}
        layout={layout}
        selection={selection}
        onPressCapture={openCapture}
      />
    );
  }

  return (
    <Screen>
      <CaptureSelectionBar
        title="Library"
        selection={selection}
        onShowProblems={filters.showProblems}
        actions={
          hasCaptures && (
            <LibraryActions
              layout={layout}
              isSearchOpen={query !== null}
              onToggleSearch={() => setQuery(query === null ? "" : null)}
              onSelect={selection.start}
              onVerifyAll={verifyAll}
            />
          )
        }
      >
        {hasCaptures && query !== null && <CaptureSearchField query={query} onChange={setQuery} />}
        {hasCaptures && (
          <MediaTabs selectedKind={filter.kind} onSelect={(kind) => filters.changeFilter({ kind })} />
        )}
      </CaptureSelectionBar>
      {hasCaptures && <FilterChips filters={filters} />}
      {renderContent()}
      <CaptureSelectionActions selection={selection} />
      <VerificationDialogs verification={verification} onShowProblems={filters.showProblems} />
    </Screen>
  );
}
