import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { AppButton } from "../../components/AppButton";
import { AppIconButton } from "../../components/AppIconButton";
import { BottomBar } from "../../components/BottomBar";
import { ButtonRow } from "../../components/ButtonRow";
import { PairSheet } from "../../components/PairSheet";
import { Screen } from "../../components/Screen";
import { ScreenBar } from "../../components/ScreenBar";
import { spacing } from "../../constants/theme";
import { findPair, PAIR_SIDES } from "../../domain/pairs";
import { useAppSelector } from "../../hooks/useAppStore";
import type { RootStackParamList } from "../../navigation/routes";
import { selectCaptureNames } from "../../store/captureSelectors";
import { selectPairs } from "../../store/pairsSlice";
import type { CaptureTag } from "../../types/records";
import { ComparisonArea } from "./ComparisonArea";
import { CompositeDialogs } from "./CompositeDialogs";
import { PhotoNotice } from "./PhotoNotice";
import { PhotoPicker } from "./PhotoPicker";
import { PhotoSlots } from "./PhotoSlots";
import { useCompositeExport } from "./useCompositeExport";
import { usePairSelection } from "./usePairSelection";

export function CompareContent({ params }: { params: RootStackParamList["Compare"] }): ReactElement {
  const { photos, isDeleted, choosePhoto, swapPhotos } = usePairSelection(params);
  const [pickerSide, setPickerSide] = useState<CaptureTag | null>(null);
  const [isPairSheetOpen, setIsPairSheetOpen] = useState(false);
  const compositeExport = useCompositeExport();

  const { before, after } = photos;
  const pairPhotos = before && after ? { before, after } : null;
  const savedPair = useAppSelector(
    (state) => before && after && findPair(selectPairs(state), before.id, after.id),
  );
  const projectName = useAppSelector((state) => after && selectCaptureNames(state, after).projectName);
  const isSaved = savedPair !== undefined && savedPair.beforeId === before?.id;
  const isFileMissing = PAIR_SIDES.some((side) => photos[side]?.lastVerify === "missing");

  return (
    <Screen>
      <ScreenBar
        title="Compare"
        subtitle={[savedPair?.title, projectName].filter(Boolean).join(" · ")}
        actions={<AppIconButton icon="swap-horizontal" label="Swap Before and After" onPress={swapPhotos} />}
      />
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        {PAIR_SIDES.map((side) => (
          <PhotoNotice key={side} side={side} photo={photos[side]} isDeleted={isDeleted(side)} />
        ))}
        <ComparisonArea photos={photos} isFileMissing={isFileMissing} onChoose={setPickerSide} />
        <PhotoSlots photos={photos} onChoose={setPickerSide} />
      </ScrollView>
      <BottomBar>
        <ButtonRow>
          <AppButton
            label={isSaved ? "Edit pair" : "Save pair"}
            variant="tonal"
            isDisabled={pairPhotos === null}
            onPress={() => setIsPairSheetOpen(true)}
          />
          <AppButton
            label="Export image"
            isDisabled={pairPhotos === null || isFileMissing}
            onPress={() => pairPhotos && compositeExport.startExport(pairPhotos)}
          />
        </ButtonRow>
      </BottomBar>
      {isPairSheetOpen && pairPhotos && (
        <PairSheet
          beforeId={pairPhotos.before.id}
          afterId={pairPhotos.after.id}
          onClose={() => setIsPairSheetOpen(false)}
        />
      )}
      {pickerSide !== null && (
        <PhotoPicker
          side={pickerSide}
          photos={photos}
          onPick={(captureId) => {
            choosePhoto(pickerSide, captureId);
            setPickerSide(null);
          }}
          onClose={() => setPickerSide(null)}
        />
      )}
      <CompositeDialogs compositeExport={compositeExport} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
