import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../constants/theme";
import { TONE_COLORS, type Tone } from "../constants/tones";
import { formatInteger } from "../domain/text";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";

const MAX_LISTED_FILE_COUNT = 50;
const ICON_SIZE = 20;

export interface CountRow {
  icon: IconName;
  tone: Tone;
  label: string;
  count: number;
  fileNames?: readonly string[];
}

function CountTableRow({ icon, tone, label, count, fileNames = [] }: CountRow): ReactElement {
  const unlistedCount = fileNames.length - MAX_LISTED_FILE_COUNT;
  return (
    <View style={styles.row}>
      <View accessible role="group" aria-label={`${label}: ${count}`} style={styles.summary}>
        <Icon name={icon} size={ICON_SIZE} color={TONE_COLORS[tone].foreground} />
        <AppText variant="bodySmall" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="labelStrong">{formatInteger(count)}</AppText>
      </View>
      {fileNames.slice(0, MAX_LISTED_FILE_COUNT).map((fileName) => (
        <AppText key={fileName} variant="monoSmall" color={colors.secondaryText} style={styles.fileName}>
          {fileName}
        </AppText>
      ))}
      {unlistedCount > 0 && (
        <AppText variant="caption" color={colors.secondaryText} style={styles.fileName}>
          {`and ${formatInteger(unlistedCount)} more`}
        </AppText>
      )}
    </View>
  );
}

export function CountTable({ rows }: { rows: readonly CountRow[] }): ReactElement {
  return (
    <Card>
      {rows.map((row) => (
        <CountTableRow key={row.label} {...row} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  label: { flex: 1 },
  fileName: { marginLeft: ICON_SIZE + spacing.md },
});
