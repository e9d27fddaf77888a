import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { GridTile } from "./GridTile";
import { GRID_COLUMN_COUNT } from "./listItems";
import type { CaptureItemProps } from "./useCaptureItem";

interface GridRowProps extends Omit<CaptureItemProps, "captureId"> {
  captureIds: readonly string[];
}

/** Cells are keyed by column, so that a recycled row reuses its tiles. */
export function GridRow({ captureIds, ...tileProps }: GridRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {Array.from({ length: GRID_COLUMN_COUNT }, (_, columnIndex) => {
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
