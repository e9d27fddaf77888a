import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "../../components/Touchable";
import { colors, MIN_TOUCH_SIZE, radii, spacing } from "../../constants/theme";
import { formatAccuracy } from "../../domain/location";
import type { LocationOffReason, LocationState } from "../../hooks/useLocationFix";
import type { LocationFix } from "../../types/records";
import { LocationOffDialog } from "./LocationOffDialog";
import { StatusPill, type StatusPillProps } from "./StatusPill";

function describeFix(fix: LocationFix | null): StatusPillProps & { label: string } {
  if (fix === null)
    return { text: "Searching…", label: "Searching for location", dotColor: colors.warningOnDark };
  const dotColor = colors.successOnDark;
  if (fix.accuracyM === null) return { text: "Location found", label: "Location found", dotColor };
  const accuracy = formatAccuracy(fix.accuracyM);
  return { text: accuracy, label: `Location found, ${accuracy}`, dotColor };
}

function LocationOffButton(props: {
  reason: LocationOffReason;
  onRequestPermission: () => void;
}): ReactElement {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <Touchable
        aria-label="Location off"
        isOnDark
        onPress={() => setIsDialogVisible(true)}
        style={styles.target}
      >
        <StatusPill text="Location off" dotColor={colors.secondaryTextOnDark} hasChevron />
      </Touchable>
      <LocationOffDialog {...props} isVisible={isDialogVisible} onClose={() => setIsDialogVisible(false)} />
    </>
  );
}

interface LocationStatusProps {
  location: LocationState;
  onRequestPermission: () => void;
}

export function LocationStatus({ location, onRequestPermission }: LocationStatusProps): ReactElement {
  if (location.offReason !== null) {
    return <LocationOffButton reason={location.offReason} onRequestPermission={onRequestPermission} />;
  }
  const { label, ...pillProps } = describeFix(location.fix);
  return (
    <View accessible role="img" aria-label={label} style={styles.target}>
      <StatusPill {...pillProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: "absolute",
    top: spacing.sm,
    left: spacing.md,
    height: MIN_TOUCH_SIZE,
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});
