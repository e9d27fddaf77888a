import { useNavigation } from "@react-navigation/native";

import type { IconName } from "../../components/Icon";
import { findLatestPair } from "../../domain/pairs";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectPairs } from "../../store/pairsSlice";
import type { Capture } from "../../types/records";

interface PairAction {
  label: string;
  description: string;
  icon: IconName;
  onPress: () => void;
}

interface PairActions {
  /** Empty for a video. */
  actions: PairAction[];
  /** The likely next step for a tagged or paired photo. */
  suggestedAction: PairAction | null;
}

export function usePairActions({ id, kind, tag, lastVerify }: Capture): PairActions {
  const navigation = useNavigation();
  const isPaired = useAppSelector((state) => findLatestPair(selectPairs(state), id) !== undefined);
  if (kind !== "photo") return { actions: [], suggestedAction: null };

  const compare: PairAction = {
    label: "Compare",
    description: isPaired ? "Open this photo’s saved pair" : "See it next to another photo",
    icon: "compare-horizontal",
    onPress: () => navigation.navigate("Compare", tag === "after" ? { afterId: id } : { beforeId: id }),
  };
  if (tag !== "before" || lastVerify === "missing") {
    const isSuggested = lastVerify !== "missing" && (isPaired || tag === "after");
    return { actions: [compare], suggestedAction: isSuggested ? compare : null };
  }

  const captureAfter: PairAction = {
    label: "Take the After photo",
    description: "Line up the shot with this photo",
    icon: "camera-outline",
    onPress: () => navigation.navigate("Camera", { beforeId: id }),
  };
  return { actions: [captureAfter, compare], suggestedAction: isPaired ? compare : captureAfter };
}
