import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";

import { AppButton } from "../../components/AppButton";
import { AppIconButton } from "../../components/AppIconButton";
import { AppText } from "../../components/AppText";
import { CaptureThumbnail } from "../../components/CaptureThumbnail";
import { Card } from "../../components/Card";
import { PairSheet } from "../../components/PairSheet";
import { Touchable } from "../../components/Touchable";
import { colors, radii, spacing } from "../../constants/theme";
import { UNTITLED_PAIR_LABEL } from "../../domain/pairs";
import { formatInteger } from "../../domain/text";
import { formatRelativeDay, getDay } from "../../domain/timestamps";
import { useAppSelector } from "../../hooks/useAppStore";
import { useToday } from "../../hooks/useToday";
import { selectCapturesByIds } from "../../store/capturesSlice";
import { selectProjectPairs } from "../../store/pairsSlice";
import { selectTimeFormat } from "../../store/settingsSlice";
import type { ComparePair } from "../../types/records";

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_INCREMENT = 10;

interface PairListProps {
  /** Null lists the pairs whose After photo has no project. */
  projectId: string | null;
}

/** A card of a project's saved pairs, newest first. Renders nothing if there are none. */
export function PairList({ projectId }: PairListProps): ReactElement | null {
  const pairs = useAppSelector((state) => selectProjectPairs(state, projectId), shallowEqual);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const [editedPair, setEditedPair] = useState<ComparePair | null>(null);
  if (pairs.length === 0) return null;

  const nextRowCount = Math.min(pairs.length - rowCount, ROW_COUNT_INCREMENT);
  const isExpanded = Math.min(pairs.length, rowCount) > INITIAL_ROW_COUNT;
  return (
    <>
      <Card
        title={`Before/After pairs (${formatInteger(pairs.length)})`}
        action={
          isExpanded ? { label: "Show fewer", onPress: () => setRowCount(INITIAL_ROW_COUNT) } : undefined
        }
      >
        {pairs.slice(0, rowCount).map((pair) => (
          <PairRow key={pair.id} pair={pair} onEdit={() => setEditedPair(pair)} />
        ))}
        {nextRowCount > 0 && (
          <AppButton
            label={`Show ${nextRowCount} more`}
            variant="text"
            isCompact
            onPress={() => setRowCount(rowCount + nextRowCount)}
          />
        )}
      </Card>
      {editedPair && (
        <PairSheet
          beforeId={editedPair.beforeId}
          afterId={editedPair.afterId}
          onClose={() => setEditedPair(null)}
        />
      )}
    </>
  );
}

function PairRow({ pair, onEdit }: { pair: ComparePair; onEdit: () => void }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { dateFormat } = useAppSelector(selectTimeFormat);
  const photos = useAppSelector(
    (state) => selectCapturesByIds(state, [pair.beforeId, pair.afterId]),
    shallowEqual,
  );
  const title = pair.title ?? UNTITLED_PAIR_LABEL;
  const days = new Set(photos.map(({ takenAt }) => formatRelativeDay(getDay(takenAt), today, dateFormat)));
  const dayRange = [...days].join(" – ");

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${title}, ${dayRange}`}
        onPress={() => navigation.navigate("Compare", { pairId: pair.id })}
        style={styles.summary}
      >
        <View style={styles.thumbnails}>
          {photos.map((photo) => (
            <CaptureThumbnail key={photo.id} capture={photo} style={styles.thumbnail} />
          ))}
        </View>
        <View style={styles.texts}>
          <AppText variant="labelStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color={colors.secondaryText}>
            {dayRange}
          </AppText>
        </View>
      </Touchable>
      <AppIconButton
        icon="pencil-outline"
        label={`Edit pair ${title}`}
        color={colors.secondaryText}
        onPress={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: spacing.xs },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
  },
  thumbnails: { flexDirection: "row", gap: 2, overflow: "hidden", borderRadius: radii.tile },
  thumbnail: { width: 40, height: 48, borderRadius: 0 },
  texts: { flex: 1 },
});
