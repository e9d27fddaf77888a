import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, MIN_TOUCH_SIZE, spacing } from "../../constants/theme";
import type { CaptureSelection } from "../../domain/captureSelection";
import type { DayGroup } from "../../domain/dayGroups";
import { formatCount } from "../../domain/text";
import { formatDayHeading } from "../../domain/timestamps";
import { useAppSelector } from "../../hooks/useAppStore";
import { useIsSelected } from "../../hooks/useCaptureSelection";
import { useToday } from "../../hooks/useToday";
import { selectTimeFormat } from "../../store/settingsSlice";
import { AppText } from "../AppText";
import { Touchable } from "../Touchable";
import { SelectionMark } from "./SelectionMark";

interface DayHeadingProps {
  group: DayGroup;
  selection?: CaptureSelection;
}

/** During a selection, it is the checkbox of its day. Both forms have one height, so the list does not shift. */
export function DayHeading({ group, selection }: DayHeadingProps): ReactElement {
  const today = useToday();
  const { dateFormat } = useAppSelector(selectTimeFormat);
  const isSelected = useIsSelected(selection, group.captureIds);
  const title = formatDayHeading(group.day, today, dateFormat);
  const countText = formatCount(group.captureIds.length, "capture");

  const texts = (
    <View style={styles.texts}>
      <AppText role="heading" variant="heading" color={colors.heading}>
        {title}
      </AppText>
      <AppText variant="bodySmall" color={colors.secondaryText}>
        {countText}
      </AppText>
    </View>
  );
  if (isSelected === undefined) return <View style={styles.heading}>{texts}</View>;

  return (
    <Touchable
      role="checkbox"
      aria-label={`${title}, ${countText}`}
      aria-checked={isSelected}
      onPress={() => selection?.toggleIds(group.captureIds)}
      style={styles.heading}
    >
      <SelectionMark isSelected={isSelected} />
      {texts}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
});
