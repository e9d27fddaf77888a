import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useRef, useState, type ReactElement } from "react";

import { MAX_QUEUED_PRESS_COUNT } from "../../constants/limits";
import { getDay } from "../../domain/timestamps";
import { useAppStore } from "../../hooks/useAppStore";
import { useDeviceServices } from "../../hooks/useDeviceServices";
import { selectKeptDetails } from "../../store/captureThunks";
import { selectSettings } from "../../store/settingsSlice";
import type { RootState } from "../../store/types";
import type { Capture, CaptureKind } from "../../types/records";
import { AddDetailsSheet } from "./AddDetailsSheet";
import { CameraBottomBar } from "./CameraBottomBar";
import { ContextTopBar } from "./CameraTopBar";
import { KeptDetailsChip } from "./KeptDetailsChip";
import { LocalOnlyNotice } from "./LocalOnlyNotice";
import { ModeToggle } from "./ModeToggle";
import { LibraryButton, ProjectsButton } from "./NavigationButtons";
import { RecordingStatus } from "./RecordingStatus";
import { ShutterButton } from "./ShutterButton";
import { useCaptureSession } from "./useCaptureSession";
import { useRecording } from "./useRecording";
import { useVideoAudio } from "./useVideoAudio";
import { InterruptionNotice, VideoModeNotices } from "./VideoNotices";
import { ViewfinderArea, type ViewfinderAreaHandle } from "./ViewfinderArea";

function selectShouldAskForDetails(state: RootState, capture: Capture): boolean {
  return selectSettings(state).askForDetails && selectKeptDetails(state, getDay(capture.takenAt)) === null;
}

/** The home screen once the camera permission is granted. */
export function CaptureView({ isFirstLaunch }: { isFirstLaunch: boolean }): ReactElement {
  const store = useAppStore();
  const navigation = useNavigation();
  const { haptics } = useDeviceServices();
  const [mode, setMode] = useState<CaptureKind>("photo");
  const [detailsCapture, setDetailsCapture] = useState<Capture | null>(null);
  const viewfinderAreaRef = useRef<ViewfinderAreaHandle>(null);
  const session = useCaptureSession((capture) => {
    if (navigation.isFocused() && selectShouldAskForDetails(store.getState(), capture))
      setDetailsCapture(capture);
  });
  const audio = useVideoAudio(mode === "video" && session.isActive);
  const recording = useRecording(session.camera, audio);
  const isRecording = recording.startMs !== null;

  // "Take photos" and "Open camera" return to this screen, where the shutter must not start a recording.
  useFocusEffect(useCallback(() => () => setMode("photo"), []));
  // The capture can be edited elsewhere, and a sheet that reopened afterwards would overwrite that edit.
  useFocusEffect(useCallback(() => () => setDetailsCapture(null), []));

  function startCapture(cameraCall: Promise<string>): void {
    // A press can arrive while the previous capture's sheet is opening, and that sheet would cover the shutter.
    setDetailsCapture(null);
    viewfinderAreaRef.current?.startCapture(cameraCall);
  }

  function handlePhotoPress(): void {
    if (session.isQueueFull()) haptics.play("warning");
    else startCapture(session.camera.capturePhoto());
  }

  function handleVideoPress(): void {
    if (recording.hasStarted()) recording.stopRecording();
    else startCapture(recording.startRecording());
  }

  return (
    <>
      <ContextTopBar isDisabled={isRecording} />
      <ViewfinderArea
        ref={viewfinderAreaRef}
        session={session}
        mode={mode}
        isMuted={mode === "photo" || audio !== "on"}
      >
        <InterruptionNotice cause={recording.interruptionCause} onDismiss={recording.clearInterruption} />
        {!isRecording && <KeptDetailsChip isActive={session.isActive} />}
        {!isRecording && mode === "video" && <VideoModeNotices audio={audio} />}
        {isFirstLaunch && <LocalOnlyNotice />}
      </ViewfinderArea>
      <CameraBottomBar
        accessory={
          recording.startMs === null ? (
            <ModeToggle mode={mode} isDisabled={session.queuedCount > 0} onChange={setMode} />
          ) : (
            <RecordingStatus startMs={recording.startMs} isMuted={audio !== "on"} />
          )
        }
        leading={!isRecording && <LibraryButton />}
        trailing={!isRecording && <ProjectsButton />}
      >
        {mode === "photo" ? (
          <ShutterButton
            action="photo"
            isBusy={session.queuedCount >= MAX_QUEUED_PRESS_COUNT}
            isDisabled={!session.canCapture}
            onPress={handlePhotoPress}
          />
        ) : (
          <ShutterButton
            action={isRecording ? "stop" : "record"}
            isBusy={recording.isStopping}
            isDisabled={!isRecording && !session.canCapture}
            onPress={handleVideoPress}
          />
        )}
      </CameraBottomBar>
      {detailsCapture !== null && (
        <AddDetailsSheet
          key={detailsCapture.id}
          capture={detailsCapture}
          onClose={() => setDetailsCapture(null)}
        />
      )}
    </>
  );
}
