import { format } from "date-fns/format";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { Calendar } from "react-native-paper-dates";

import { AppButton } from "../../components/AppButton";
import { BottomBar } from "../../components/BottomBar";
import { FullScreenModal } from "../../components/FullScreenModal";
import { ScreenBar } from "../../components/ScreenBar";
import { PAPER_THEME } from "../../constants/libraryThemes";
import { colors, typography } from "../../constants/theme";
import { formatDayRange, type DayRange } from "../../domain/dayRanges";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectTimeFormat } from "../../store/settingsSlice";

const TITLE = "Choose dates";

/** The calendar sets its days in 12 points and dims its month names, which is too faint for sunlight. */
const CALENDAR_THEME = {
  ...PAPER_THEME,
  colors: { ...PAPER_THEME.colors, onSurfaceVariant: colors.text },
  fonts: {
    ...PAPER_THEME.fonts,
    bodySmall: { ...PAPER_THEME.fonts.bodySmall, ...typography.body },
    titleSmall: { ...PAPER_THEME.fonts.titleSmall, ...typography.heading },
  },
};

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
    <FullScreenModal title={TITLE} onClose={onClose}>
      <ScreenBar
        title={TITLE}
        subtitle={dayRange ? formatDayRange(dayRange, dateFormat) : "Tap the first day, then the last"}
        leading="close"
        onLeadingPress={onClose}
      />
      <View style={styles.calendar}>
        <ThemeProvider theme={CALENDAR_THEME}>
          <Calendar mode="range" locale="en" {...dates} onChange={setDates} />
        </ThemeProvider>
      </View>
      <BottomBar>
        <AppButton
          label="Show captures"
          isDisabled={dayRange === null}
          onPress={() => dayRange && onConfirm(dayRange)}
        />
      </BottomBar>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  calendar: { flex: 1, backgroundColor: colors.surface },
});
