import { createCanvasContext } from "./jpegEncoding";

const VIDEO_SIZE = { width: 480, height: 640 };
const FRAME_INTERVAL_MS = 66;
const CHUNK_INTERVAL_MS = 500;
/** The encoder produces no decodable file from fewer frames. */
const MIN_FRAME_COUNT = 10;
const TONE_GAIN = 0.02;
const MIME_TYPES = ["video/mp4;codecs=avc1", "video/mp4", "video/webm"];

interface RecordingOptions {
  drawFrame: (context: CanvasRenderingContext2D, elapsedMs: number) => void;
  isMuted: boolean;
  maxSizeBytes: number;
  stopSignal: AbortSignal;
}

/** Adds a quiet tone to `stream` instead of microphone input. */
function addToneTrack(stream: MediaStream): AudioContext {
  const audioContext = new AudioContext();
  const destination = audioContext.createMediaStreamDestination();
  const oscillator = audioContext.createOscillator();
  oscillator.connect(new GainNode(audioContext, { gain: TONE_GAIN })).connect(destination);
  oscillator.start();
  destination.stream.getAudioTracks().forEach((track) => stream.addTrack(track));
  return audioContext;
}

/** Records the drawn frames until `stopSignal` aborts or the output reaches `maxSizeBytes`. */
export async function recordCanvas({
  drawFrame,
  isMuted,
  maxSizeBytes,
  stopSignal,
}: RecordingOptions): Promise<Blob> {
  const context = createCanvasContext(VIDEO_SIZE);
  const stream = context.canvas.captureStream();
  const audioContext = isMuted ? null : addToneTrack(stream);
  const mimeType = MIME_TYPES.find((type) => MediaRecorder.isTypeSupported(type));
  const recorder = new MediaRecorder(stream, { mimeType });
  let video = new Blob();
  recorder.ondataavailable = ({ data }) => {
    video = new Blob([video, data], { type: mimeType });
  };

  let frameCount = 0;
  const frameTimer = setInterval(() => {
    drawFrame(context, frameCount * FRAME_INTERVAL_MS);
    frameCount += 1;
    if (frameCount >= MIN_FRAME_COUNT && (stopSignal.aborted || video.size >= maxSizeBytes)) recorder.stop();
  }, FRAME_INTERVAL_MS);

  try {
    await new Promise((resolve, reject) => {
      Object.assign(recorder, { onstop: resolve, onerror: reject }).start(CHUNK_INTERVAL_MS);
    });
    return video;
  } finally {
    clearInterval(frameTimer);
    await audioContext?.close();
  }
}
