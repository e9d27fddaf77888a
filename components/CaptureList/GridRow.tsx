import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { GridTile } from "./GridTile";
import type { CaptureItemProps } from "./useCaptureItem";

interface GridRowProps extends Omit<CaptureItemProps, "captureId"> {
  captureIds: readonly string[];
  columnCount: number;
}

/** Cells are keyed by column, so that a recycled row reuses its tiles. */
export function GridRow({ captureIds, columnCount, ...tileProps }: GridRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {Array.from({ length: columnCount }, (_, columnIndex) => {
        const captureId = captureIds[columnIndex];
        return (
          <View key={columnIndex} style={styles.cell}>
            {captureId !== undefined && <GridTile captureId={captureId} {...tileProps} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  cell: { flex: 1 },
});
