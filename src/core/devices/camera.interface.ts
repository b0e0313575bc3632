import type { Ref } from 'react';

export type CameraFailure = 'no_camera' | 'camera_error';

/** A camera component fills its parent and draws the preview only. */
interface CameraPreviewProps {
  isActive: boolean;
  /** Ignored on hardware without a torch. */
  isTorchOn: boolean;
  onReady(capabilities: { hasTorch: boolean }): void;
  onFailure(failure: CameraFailure): void;
}

export interface PhotoCameraHandle {
  /**
   * Resolves with the path of a temporary file, for `FileStore.readCapture`.
   * On some phones the promise occasionally never settles, so the caller needs a timeout.
   */
  takePhoto(): Promise<string>;
}

export interface PhotoCameraProps extends CameraPreviewProps {
  ref: Ref<PhotoCameraHandle>;
}

export interface CodeScannerProps extends CameraPreviewProps {
  /** `vehicle` reads QR codes only; `parcel` also reads linear and other 2D barcodes. */
  target: 'vehicle' | 'parcel';
  /** Called for every frame that holds a code, so the caller must latch. Never empty. */
  onCodeScanned(value: string): void;
}
