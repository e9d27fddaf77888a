import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii } from "../constants/theme";
import { ListRow, type ListRowProps } from "./ListRow";

interface SwitchRowProps extends Pick<
  ListRowProps,
  "title" | "subtitle" | "icon" | "isDisabled" | "isFlush"
> {
  value: boolean;
  onValueChange: (value: boolean) => unknown;
}

/** Decorative: the enclosing control has the switch role. */
export function SwitchTrack({ value }: { value: boolean }): ReactElement {
  return (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
}

/** The whole row is the switch, so the track is drawn rather than nested as a second control. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={value}
      onPress={() => onValueChange(!value)}
      trailing={<SwitchTrack value={value} />}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radii.pill, backgroundColor: colors.inputBorder },
  trackOn: { alignItems: "flex-end", backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.surface },
});
