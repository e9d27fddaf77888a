import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../constants/theme";
import { Card } from "./Card";

/** A shorter load shows no skeleton, which would only flash. */
const SKELETON_DELAY_MS = 200;
const ROW_COUNT = 5;

/** Placeholder rows for a list that is loading. `label` is the accessible name. */
export function ListSkeleton({ label }: { label: string }): ReactElement {
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsShown(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View accessible role="progressbar" aria-label={label} aria-busy style={styles.container}>
      {isShown && (
        <Card>
          {Array.from({ length: ROW_COUNT }, (_, index) => (
            <View key={index} style={styles.row}>
              <View style={styles.tile} />
              <View style={styles.lines}>
                <View style={[styles.line, styles.shortLine]} />
                <View style={styles.line} />
              </View>
            </View>
          ))}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: "hidden", padding: spacing.lg },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
  tile: { width: 76, height: 76, borderRadius: radii.tile, backgroundColor: colors.track },
  lines: { flex: 1, gap: spacing.md },
  line: { width: "80%", height: 12, borderRadius: radii.pill, backgroundColor: colors.track },
  shortLine: { width: "40%" },
});
