import { type ReactElement, useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { OverflowMenu } from "../../components/OverflowMenu";
import { Screen } from "../../components/Screen";
import { colors, spacing } from "../../constants/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useIsScreenFocused } from "../../hooks/useIsScreenFocused";
import type { RootScreenProps } from "../../navigation/routes";
import type { VerifyResult } from "../../types/records";
import { type ActionName, CaptureActions, type OpenAction } from "./CaptureActions";
import { CaptureBar } from "./CaptureBar";
import { CaptureSummary } from "./CaptureSummary";
import { DetailsCard } from "./DetailsCard";
import { IntegrityPanel } from "./IntegrityPanel/IntegrityPanel";
import { formatStatusAnnouncement, getPanelStatus } from "./IntegrityPanel/panelStatus";
import { MediaArea } from "./MediaArea";
import { type CaptureSequence, formatPosition, useCaptureSequence } from "./useCaptureSequence";
import { useCopyText } from "./useCopyText";
import { useVerification } from "./useVerification";

export function CaptureDetailScreen({ navigation, route }: RootScreenProps<"CaptureDetail">): ReactElement {
  const sequence = useCaptureSequence(route.params.captureId, route.params.captureIds);
  const isFocused = useIsScreenFocused();
  const isEmpty = sequence === null;

  useEffect(() => {
    if (isEmpty && isFocused) navigation.goBack();
  }, [isEmpty, isFocused, navigation]);

  return (
    <Screen appearance="dark">{sequence !== null && <CaptureDetailContent sequence={sequence} />}</Screen>
  );
}

function CaptureDetailContent({ sequence }: { sequence: CaptureSequence }): ReactElement {
  const capture = sequence.current;
  const copyText = useCopyText();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const panelOffsetRef = useRef(0);
  const [openAction, setOpenAction] = useState<OpenAction | null>(null);

  // A delete can change the capture while its media is scrolled out of view.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }, [capture.id, isMotionReduced]);

  /** Brings the hashes and the disclaimer into view. For a missing file the collapsing media area does that. */
  function scrollToPanel(result: VerifyResult): void {
    if (result === "missing") return;
    scrollViewRef.current?.scrollTo({ y: panelOffsetRef.current - spacing.md, animated: !isMotionReduced });
  }

  const { isChecking, startVerification } = useVerification(capture.id, scrollToPanel);
  const status = getPanelStatus(capture, isChecking);
  useAnnouncement(`${formatStatusAnnouncement(status, capture)} Capture ${formatPosition(sequence)}.`);

  const showAction = (name: ActionName): void => setOpenAction({ name, captureIds: [capture.id] });
  const copyHash = (): Promise<void> => copyText(capture.sha256, "Fingerprint copied");

  return (
    <>
      <CaptureBar
        sequence={sequence}
        actions={
          <OverflowMenu
            appearance="dark"
            items={[
              { label: "Verify", icon: "shield-search", isDisabled: isChecking, onPress: startVerification },
              { label: "Copy fingerprint", icon: "content-copy", onPress: copyHash },
            ]}
          />
        }
      />
      <ScrollView ref={scrollViewRef} style={styles.page}>
        <MediaArea sequence={sequence} />
        <CaptureSummary capture={capture} />
        <View
          style={styles.cards}
          onLayout={({ nativeEvent }) => {
            panelOffsetRef.current = nativeEvent.layout.y;
          }}
        >
          <IntegrityPanel
            capture={capture}
            status={status}
            onVerify={startVerification}
            onCopyHash={copyHash}
          />
          <DetailsCard capture={capture} onEdit={() => showAction("edit")} />
        </View>
      </ScrollView>
      <CaptureActions
        capture={capture}
        openAction={openAction}
        onOpen={showAction}
        onClose={() => setOpenAction(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.background },
  cards: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
