import type { CameraFacing, PixelSize } from "../../types/media";
import { SAMPLE_PHOTOS } from "../sampleData/sampleMedia";
import { getAssetUrl } from "./assetFiles";
import { createBlob } from "./blobs";
import { createCanvasContext, encodeCanvas } from "./jpegEncoding";

const MAX_MAGNIFICATION = 4;
const PHOTO_QUALITY = 0.9;
const SCENE_ASSETS = [
  SAMPLE_PHOTOS.kitchenAfter,
  SAMPLE_PHOTOS.breakerPanel,
  SAMPLE_PHOTOS.outletRoughIn,
  SAMPLE_PHOTOS.pipeManifold,
  SAMPLE_PHOTOS.kitchenBefore,
  SAMPLE_PHOTOS.bathroomAfter,
  SAMPLE_PHOTOS.brickWall,
];

interface Scene {
  image: HTMLImageElement;
  /** When set, a photo is exactly these bytes, whatever the zoom and facing. */
  exactBytes: Uint8Array | null;
}

interface Lens {
  facing: CameraFacing;
  zoom: number;
}

/** The scene in front of the simulated camera. */
export interface CameraFeed {
  getScene(): Scene;
  subscribe(onChange: () => void): () => void;
  advanceScene(): void;
  /** Replaces every later scene with this photo. */
  setPhoto(bytes: Uint8Array): void;
}

async function loadScene(assetModule: number): Promise<Scene> {
  const image = Object.assign(new Image(), { src: getAssetUrl(assetModule) });
  await new Promise((resolve, reject) => Object.assign(image, { onload: resolve, onerror: reject }));
  return { image, exactBytes: null };
}

export async function loadCameraFeed(): Promise<CameraFeed> {
  let scenes = await Promise.all(SCENE_ASSETS.map(loadScene));
  let shotCount = 0;
  const listeners = new Set<() => void>();
  const notifyListeners = (): void => listeners.forEach((listener) => listener());

  return {
    getScene: () => scenes[shotCount % scenes.length] as Scene,
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
    advanceScene() {
      shotCount += 1;
      notifyListeners();
    },
    setPhoto(bytes) {
      const image = Object.assign(new Image(), { src: URL.createObjectURL(createBlob(bytes)) });
      scenes = [{ image, exactBytes: bytes }];
      notifyListeners();
    },
  };
}

/** Returns the horizontal and vertical scale; the front camera mirrors the scene. */
export function getLensScale({ facing, zoom }: Lens): [number, number] {
  const magnification = 1 + zoom * (MAX_MAGNIFICATION - 1);
  return [facing === "front" ? -magnification : magnification, magnification];
}

/** Draws what the viewfinder shows: the image covers the canvas and is scaled about its center. */
export function drawScene(context: CanvasRenderingContext2D, { image }: Scene, lens: Lens): void {
  if (image.naturalWidth === 0) return;
  const { width, height } = context.canvas;
  const coverScale = Math.max(width / image.naturalWidth, height / image.naturalHeight);
  const [scaleX, scaleY] = getLensScale(lens);
  context.setTransform(scaleX * coverScale, 0, 0, scaleY * coverScale, width / 2, height / 2);
  context.drawImage(image, -image.naturalWidth / 2, -image.naturalHeight / 2);
}

export function encodeScene(scene: Scene, lens: Lens, size: PixelSize): Uint8Array {
  const context = createCanvasContext(size);
  drawScene(context, scene, lens);
  return encodeCanvas(context.canvas, PHOTO_QUALITY);
}
