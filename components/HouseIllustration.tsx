import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii } from "../constants/theme";

const STUD_INDEXES = [0, 1, 2, 3, 4, 5, 6];

/** A framed house under a blue sky, which fills a parent with an aspect ratio of 3:2. Decorative. */
export function HouseIllustration(): ReactElement {
  return (
    <View style={styles.sky}>
      <View style={styles.sun} />
      <View style={styles.ground} />
      <View style={[styles.rafter, styles.leftRafter]} />
      <View style={[styles.rafter, styles.rightRafter]} />
      <View style={styles.kingPost} />
      <View style={styles.wall}>
        {STUD_INDEXES.map((index) => (
          <View key={index} style={styles.stud} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { flex: 1, backgroundColor: colors.accentOnDark },
  sun: {
    position: "absolute",
    top: "10%",
    left: "9%",
    width: "11%",
    aspectRatio: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.warningContainer,
  },
  ground: { position: "absolute", bottom: 0, width: "100%", height: "18%", backgroundColor: colors.brand },
  rafter: {
    position: "absolute",
    top: "32%",
    width: "30%",
    height: "2.5%",
    backgroundColor: colors.surface,
  },
  leftRafter: { left: "39.5%", transform: [{ rotate: "-30deg" }] },
  rightRafter: { left: "64.5%", transform: [{ rotate: "30deg" }] },
  kingPost: {
    position: "absolute",
    top: "23%",
    left: "66.4%",
    width: "1.2%",
    height: "20%",
    backgroundColor: colors.surface,
  },
  wall: {
    position: "absolute",
    top: "42%",
    bottom: "18%",
    left: "44%",
    width: "46%",
    flexDirection: "row",
    justifyContent: "space-between",
    borderTopWidth: 5,
    borderBottomWidth: 5,
    borderColor: colors.surface,
  },
  stud: { width: 4, backgroundColor: colors.surface },
});
