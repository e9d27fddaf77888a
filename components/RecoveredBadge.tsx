import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "./Badge";
import { RECOVERED_LABEL } from "../domain/integrity";

export function RecoveredBadge(): ReactElement {
  return (
    <View style={styles.row}>
      <Badge variant="warning" icon="history" label={RECOVERED_LABEL} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
});
