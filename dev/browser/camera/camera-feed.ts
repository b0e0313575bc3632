import type { CameraPicture } from './camera-source';
import { drawToCanvas, encodeJpeg } from './canvas.util';
import { readChosenFile } from './chosen-file';
import { renderDrawing } from './render-drawing';

const SCAN_FRAME_WIDTH = 900;
// Most webcams deliver 720p, which the size check would refuse every time.
const MIN_WEBCAM_SHORT_SIDE = 1080;

export interface CameraFeed {
  preview: HTMLElement;
  hasTorch: boolean;
  capturePhoto(): Promise<Blob>;
  /** Null if the picture cannot be decoded. */
  readFrame(): ImageData | null;
  close(): void;
}

function readScanFrame(source: CanvasImageSource, aspectRatio: number) {
  const height = Math.ceil(SCAN_FRAME_WIDTH / aspectRatio);
  return drawToCanvas(source, SCAN_FRAME_WIDTH, height).getImageData(
    0,
    0,
    SCAN_FRAME_WIDTH,
    height,
  );
}

/** The capture is `content` byte for byte, even if it is not an image. */
function openStillFeed(content: Blob): CameraFeed {
  const image = new Image();
  image.alt = '';
  image.src = URL.createObjectURL(content);
  return {
    preview: image,
    hasTorch: true,
    capturePhoto: async () => content,
    readFrame: () =>
      image.complete && image.naturalWidth > 0
        ? readScanFrame(image, image.naturalWidth / image.naturalHeight)
        : null,
    close: () => URL.revokeObjectURL(image.src),
  };
}

async function openWebcamFeed(): Promise<CameraFeed> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: 1920, height: 1440 },
  });
  const video = document.createElement('video');
  video.muted = true;
  video.playsInline = true;
  video.srcObject = stream;
  await video.play();
  const { videoWidth: width, videoHeight: height } = video;
  const scale = Math.max(1, MIN_WEBCAM_SHORT_SIDE / Math.min(width, height));
  return {
    preview: video,
    hasTorch: false,
    capturePhoto: () =>
      encodeJpeg(
        drawToCanvas(
          video,
          Math.round(width * scale),
          Math.round(height * scale),
        ),
      ),
    readFrame: () => readScanFrame(video, width / height),
    close: () => stream.getTracks().forEach(track => track.stop()),
  };
}

export async function openCameraFeed(
  picture: CameraPicture,
): Promise<CameraFeed> {
  switch (picture.kind) {
    case 'broken':
      throw new Error('The camera source is set to "broken"');
    case 'webcam':
      return openWebcamFeed();
    case 'file':
      return openStillFeed(await readChosenFile());
    default:
      return openStillFeed(await renderDrawing(picture));
  }
}
