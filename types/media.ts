import type { Skia } from "@shopify/react-native-skia";
import type { ComponentType, Ref } from "react";
import type { ImageStyle, StyleProp, ViewStyle } from "react-native";

import type { CaptureKind, MediaMetadata } from "./records";

export type CameraFacing = "back" | "front";
export type FlashMode = "auto" | "on" | "off";

/** Callers make one call at a time, and only after `onReady`. */
export interface CameraHandle {
  /** Resolves with the URI of a JPEG in `Camera.outputDirectory`. */
  capturePhoto(): Promise<string>;
  /** Resolves with the URI of the video when the recording ends, by `stopRecording` or at `maxSizeBytes`. */
  startRecording(maxSizeBytes: number): Promise<string>;
  stopRecording(): void;
}

export interface ViewfinderProps {
  ref: Ref<CameraHandle>;
  mode: CaptureKind;
  facing: CameraFacing;
  flash: FlashMode;
  isTorchOn: boolean;
  /** 0 to 1. */
  zoom: number;
  /** Must be true unless `mode` is "video" and the microphone permission is granted. */
  isMuted: boolean;
  /** May be called more than once. */
  onReady: () => void;
  onMountError: () => void;
  style: StyleProp<ViewStyle>;
}

export interface Camera {
  Viewfinder: ComponentType<ViewfinderProps>;
  /** The directory in which the camera creates its files. */
  outputDirectory: string;
}

export interface PixelSize {
  width: number;
  height: number;
}

export interface ImageViewProps {
  /** A file store URI. */
  uri: string;
  contentFit: "cover" | "contain";
  style: StyleProp<ImageStyle>;
  /** Omit for a decorative image. */
  accessibilityLabel?: string;
  /** Decodes every pixel instead of the displayed size, for zooming. */
  isFullResolution?: boolean;
  onError?: () => void;
}

export type SkiaApi = typeof Skia;

export interface ImageTools {
  ImageView: ComponentType<ImageViewProps>;
  /**
   * Writes an upright JPEG without metadata whose longer side is at most `maxSidePx`, and resolves with its
   * size. `quality` is 0 to 1. Rejects if the source does not decode.
   */
  resize(sourceUri: string, destinationUri: string, maxSidePx: number, quality: number): Promise<PixelSize>;
  loadSkia(): Promise<SkiaApi>;
}

export interface VideoViewProps {
  /** A file store URI. */
  uri: string;
  /** Playback pauses when this becomes false. */
  isActive: boolean;
  style: StyleProp<ViewStyle>;
  onError?: () => void;
}

export interface VideoPlayer {
  /** Shows the video with the platform's playback controls. */
  VideoView: ComponentType<VideoViewProps>;
  /** Rejects if the video does not decode. */
  readMetadata(uri: string): Promise<MediaMetadata>;
  /** Writes the first frame as an upright JPEG. */
  extractFrame(sourceUri: string, destinationUri: string): Promise<void>;
}

export type FontName = "regular" | "medium" | "semiBold" | "mono";

/** The bundled TrueType files, for Skia and the PDF. */
export interface FontFiles {
  readBytes(name: FontName): Promise<Uint8Array>;
  readBase64(name: FontName): Promise<string>;
}
