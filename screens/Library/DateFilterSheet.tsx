import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { AppButton } from "../../components/AppButton";
import { Sheet } from "../../components/Sheet";
import { formatDayRange, listQuickRanges, type DayRange } from "../../domain/dayRanges";
import { useAppSelector } from "../../hooks/useAppStore";
import { useToday } from "../../hooks/useToday";
import { selectTimeFormat } from "../../store/settingsSlice";
import { DayRangePicker } from "./DayRangePicker";
import { FilterOption, type FilterSheetProps } from "./FilterSheets";

function QuickRangeOptions({ onSelect }: Pick<FilterSheetProps, "onSelect">): ReactElement {
  const today = useToday();
  const { dateFormat } = useAppSelector(selectTimeFormat);
  return (
    <View role="radiogroup" aria-label="Dates">
      {listQuickRanges(today).map(({ label, ...dayRange }) => (
        <FilterOption
          key={label}
          title={label}
          subtitle={formatDayRange(dayRange, dateFormat)}
          onPress={() => onSelect({ dayRange })}
        />
      ))}
    </View>
  );
}

export function DateFilterSheet({ isVisible, onSelect, onDismiss }: FilterSheetProps): ReactElement {
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function openCalendar(): void {
    onDismiss();
    setIsCalendarOpen(true);
  }

  function confirmRange(dayRange: DayRange): void {
    setIsCalendarOpen(false);
    onSelect({ dayRange });
  }

  return (
    <>
      <Sheet
        isVisible={isVisible}
        title="Filter by date"
        onDismiss={onDismiss}
        footer={
          <AppButton
            label="Choose on a calendar"
            icon="calendar-outline"
            variant="tonal"
            onPress={openCalendar}
          />
        }
      >
        <QuickRangeOptions onSelect={onSelect} />
      </Sheet>
      {isCalendarOpen && <DayRangePicker onConfirm={confirmRange} onClose={() => setIsCalendarOpen(false)} />}
    </>
  );
}
