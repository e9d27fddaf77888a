import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

import type { HapticEffect, Haptics } from "../types/device";
import { logRejection } from "./nativeErrors";

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  shutter: () => impactAsync(ImpactFeedbackStyle.Medium),
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
  play: (effect) => logRejection(`Haptic effect "${effect}"`, EFFECT_PLAYERS[effect]()),
};
