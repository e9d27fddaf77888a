import { format } from "date-fns/format";
import { useState, type ReactElement } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { Calendar } from "react-native-paper-dates";

import { AppButton } from "../../components/AppButton";
import { BottomBar } from "../../components/BottomBar";
import { Screen } from "../../components/Screen";
import { ScreenBar } from "../../components/ScreenBar";
import { colors } from "../../constants/theme";
import { formatDayRange, type DayRange } from "../../domain/dayRanges";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectTimeFormat } from "../../store/settingsSlice";

const TITLE = "Choose dates";

interface CalendarDates {
  startDate: Date | undefined;
  endDate: Date | undefined;
}

interface DayRangePickerProps {
  onConfirm: (dayRange: DayRange) => void;
  onClose: () => void;
}

/** The calendar's dates are local; one date alone is a range of one day. */
function toDayRange({ startDate, endDate }: CalendarDates): DayRange | null {
  if (startDate === undefined) return null;
  return { firstDay: format(startDate, "yyyy-MM-dd"), lastDay: format(endDate ?? startDate, "yyyy-MM-dd") };
}

/** A full-screen calendar. It is open while mounted. */
export function DayRangePicker({ onConfirm, onClose }: DayRangePickerProps): ReactElement {
  const { dateFormat } = useAppSelector(selectTimeFormat);
  const [dates, setDates] = useState<CalendarDates>({ startDate: undefined, endDate: undefined });
  const dayRange = toDayRange(dates);

  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={TITLE}
      onRequestClose={onClose}
    >
      <Screen>
        <ScreenBar
          title={TITLE}
          subtitle={dayRange ? formatDayRange(dayRange, dateFormat) : "Tap the first day, then the last"}
          leading="close"
          onLeadingPress={onClose}
        />
        <View style={styles.calendar}>
          <Calendar mode="range" locale="en" {...dates} onChange={setDates} />
        </View>
        <BottomBar>
          <AppButton
            label="Show captures"
            isDisabled={dayRange === null}
            onPress={() => dayRange && onConfirm(dayRange)}
          />
        </BottomBar>
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  calendar: { flex: 1, backgroundColor: colors.surface },
});
