import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Notice } from "../../../components/Notice";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { SwitchRow } from "../../../components/SwitchRow";
import { spacing } from "../../../constants/theme";
import { countPartialPairs, listContainedPairs } from "../../../domain/pairs";
import { listUnpairedPhotos } from "../../../domain/report/selection";
import { setLocationShown } from "../../../domain/stampFields";
import { formatCount } from "../../../domain/text";
import { useAppDispatch, useAppSelector } from "../../../hooks/useAppStore";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import { selectPairs } from "../../../store/pairsSlice";
import { selectSettings, settingsChanged } from "../../../store/settingsSlice";
import type { Capture } from "../../../types/records";
import type { ReportOptions } from "../../../types/report";

interface PagesCardProps {
  options: ReportOptions;
  onChange: (changes: Partial<ReportOptions>) => void;
  captures: readonly Capture[];
  projectId: string | null;
}

const PAPER_OPTIONS = [
  { value: "letter", label: "Letter" },
  { value: "a4", label: "A4" },
] as const;

function formatUnpairedHint(photoCount: number): string {
  const verb = photoCount === 1 ? "has" : "have";
  return `${formatCount(photoCount, "photo")} tagged Before or After ${verb} no pair. Only saved pairs appear side by side.`;
}

function formatPartialPairHint(pairCount: number): string {
  const [verb, pronoun] = pairCount === 1 ? ["is", "its"] : ["are", "their"];
  return `${formatCount(pairCount, "pair")} ${verb} left out, because only one of ${pronoun} two photos is selected.`;
}

export function PagesCard({ options, onChange, captures, projectId }: PagesCardProps): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const dispatch = useAppDispatch();
  const { stampFields } = useAppSelector(selectSettings);
  const hasLocation = stampFields.includes("location");
  const pairs = useAppSelector(selectPairs);
  const pairCount = useMemo(() => listContainedPairs(pairs, captures).length, [pairs, captures]);
  const partialPairCount = useMemo(() => countPartialPairs(pairs, captures), [pairs, captures]);
  const unpairedPhotos = useMemo(() => listUnpairedPhotos(pairs, captures), [pairs, captures]);

  function openCompare(): void {
    navigation.navigate("Compare", {
      projectId: projectId ?? undefined,
      beforeId: unpairedPhotos.find(({ tag }) => tag === "before")?.id,
      afterId: unpairedPhotos.find(({ tag }) => tag === "after")?.id,
    });
  }

  return (
    <Card title="Pages">
      <SwitchRow
        title="Details with each photo"
        subtitle={hasLocation ? "Time, location, work fields, note" : "Time, work fields, note"}
        value={options.hasDetails}
        onValueChange={(hasDetails) => onChange({ hasDetails })}
      />
      <SwitchRow
        title="Show locations"
        subtitle="Also changes the stamp in Settings"
        value={hasLocation}
        onValueChange={(isShown) =>
          dispatch(settingsChanged({ stampFields: setLocationShown(stampFields, isShown) }))
        }
      />
      <View>
        <SwitchRow
          title="Before/After pairs"
          subtitle={pairCount > 0 ? formatCount(pairCount, "pair") : "None among these photos"}
          value={options.hasPairs}
          onValueChange={(hasPairs) => onChange({ hasPairs })}
        />
        {options.hasPairs && partialPairCount > 0 && (
          <Notice message={formatPartialPairHint(partialPairCount)} style={styles.hint} />
        )}
        {options.hasPairs && unpairedPhotos.length > 0 && (
          <Notice
            message={formatUnpairedHint(unpairedPhotos.length)}
            action={{ label: "Make a pair", onPress: openCompare }}
            style={styles.hint}
          />
        )}
      </View>
      <View style={[styles.paper, !isLargeText && styles.paperRow]}>
        <AppText>Paper</AppText>
        <SegmentedControl
          label="Paper"
          options={PAPER_OPTIONS}
          value={options.paper}
          onChange={(paper) => onChange({ paper })}
          style={!isLargeText && styles.paperControl}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  hint: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  paper: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  paperRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  paperControl: { width: "60%" },
});
