import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { Card } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { Sheet } from "../../components/Sheet";
import { formatDay } from "../../domain/timestamps";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useNextFileName } from "../../hooks/useNextFileName";
import { useToday } from "../../hooks/useToday";
import { selectSettings, settingsChanged } from "../../store/settingsSlice";
import type { DateFormat } from "../../types/records";

/** The order is spelled out, because two examples read the same on a day such as 01/01. */
const DATE_FORMAT_OPTIONS: readonly { format: DateFormat; order: string }[] = [
  { format: "MMM d, yyyy", order: "Month first" },
  { format: "d MMM yyyy", order: "Day first" },
  { format: "MM/dd/yyyy", order: "Month first" },
  { format: "dd/MM/yyyy", order: "Day first" },
  { format: "yyyy-MM-dd", order: "Year first" },
];

export function FormatsCard(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { dateFormat, defaultTemplate, activeProjectId } = useAppSelector(selectSettings);
  const today = useToday();
  const fileName = useNextFileName({ template: defaultTemplate, projectId: activeProjectId, preset: null });
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function changeDateFormat(format: DateFormat): void {
    dispatch(settingsChanged({ dateFormat: format }));
    setIsSheetVisible(false);
  }

  return (
    <>
      <Card>
        <ListRow
          icon="calendar-outline"
          title="Date format"
          subtitle={formatDay(today, dateFormat)}
          onPress={() => setIsSheetVisible(true)}
        />
        <ListRow
          icon="rename-outline"
          title="File names"
          subtitle={fileName}
          onPress={() => navigation.navigate("DefaultTemplate")}
        />
      </Card>
      <Sheet isVisible={isSheetVisible} onDismiss={() => setIsSheetVisible(false)} title="Date format">
        <View role="radiogroup" aria-label="Date format">
          {DATE_FORMAT_OPTIONS.map(({ format, order }) => (
            <ListRow
              key={format}
              isFlush
              title={formatDay(today, format)}
              subtitle={order}
              isChecked={format === dateFormat}
              onPress={() => changeDateFormat(format)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
