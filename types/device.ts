import type { Camera, FontFiles, ImageTools, VideoPlayer } from "./media";
import type { LocationFix } from "./records";
import type { FileStore, Hasher, KeyValueStore } from "./storage";

export type PermissionName = "camera" | "microphone" | "location";
export type PermissionStatus = "granted" | "denied" | "undetermined";

export interface Permissions {
  /** Never shows a prompt. */
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}

export interface LocationProvider {
  /** Whether location is switched on for the whole phone. */
  isServiceEnabled(): Promise<boolean>;
  /** Reports fixes until the resolved function is called. Requires the location permission. */
  watchFixes(onFix: (fix: LocationFix) => void): Promise<() => void>;
}

export interface SharedFile {
  /** A file in the cache directory; recipients see its name on disk. */
  uri: string;
  mimeType: string;
}

export interface ShareSheet {
  /** Opens one sheet for all files. Resolves on cancel as on success; rejects while another sheet is open. */
  share(files: readonly SharedFile[]): Promise<void>;
}

export interface PickedDirectory {
  listNames(): Promise<string[]>;
  /** Copies the file under its own name. Rejects if the write is refused or the name exists. */
  copyFile(sourceUri: string): Promise<void>;
}

export interface DirectoryPicker {
  /** Resolves with null if the user cancels. */
  pickDirectory(): Promise<PickedDirectory | null>;
}

export interface MediaLibrary {
  /** Prompts if needed, and resolves with whether saving is allowed. */
  requestWriteAccess(): Promise<boolean>;
  save(uri: string): Promise<void>;
}

export interface PageSize {
  widthPt: number;
  heightPt: number;
}

export interface Printer {
  /** The size in UTF-8 of the largest document that `printToFile` accepts. */
  readonly maxHtmlBytes: number;
  /** Renders `html` without margins to a PDF at `destinationUri`. Callers make one call at a time. */
  printToFile(html: string, pageSize: PageSize, destinationUri: string): Promise<void>;
  /** Shows the PDF in the platform's print preview. The file must outlive the call: Android resolves at once. */
  previewPdf(uri: string): Promise<void>;
}

export type HapticEffect = "shutter" | "selection" | "success" | "warning" | "error";

export interface Haptics {
  play(effect: HapticEffect): void;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  acquire(): () => void;
}

export interface Clock {
  getNowMs(): number;
  /** Minutes east of UTC in the device's time zone at `instantMs`: -480 for UTC-08:00. */
  getUtcOffsetMinutes(instantMs: number): number;
}

export interface IdGenerator {
  createId(): string;
}

export interface DeviceLocale {
  uses24HourClock: boolean;
  decimalSeparator: string;
  /** ISO 3166-1 alpha-2, such as "US". */
  regionCode: string | null;
}

export interface SplashScreen {
  hide(): void;
}

/** Everything that the app needs from the phone. The entry point supplies the implementations. */
export interface DeviceServices {
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  hasher: Hasher;
  camera: Camera;
  imageTools: ImageTools;
  videoPlayer: VideoPlayer;
  fontFiles: FontFiles;
  location: LocationProvider;
  permissions: Permissions;
  shareSheet: ShareSheet;
  directoryPicker: DirectoryPicker;
  mediaLibrary: MediaLibrary;
  printer: Printer;
  haptics: Haptics;
  clipboard: Clipboard;
  keepAwake: KeepAwake;
  clock: Clock;
  idGenerator: IdGenerator;
  locale: DeviceLocale;
  splashScreen: SplashScreen;
}
