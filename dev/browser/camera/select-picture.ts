import type { Settings } from '../simulator/settings.store';
import type { CameraPicture, CameraSource } from './camera-source';

type CameraSettings = Pick<
  Settings,
  'cameraSource' | 'sceneQuality' | 'sceneVehicle'
>;

/** `automaticSource` is what this camera sees while the source is `automatic`. */
export function selectPicture(
  { cameraSource, sceneQuality, sceneVehicle }: CameraSettings,
  automaticSource: Exclude<CameraSource, { kind: 'automatic' }>,
  isTorchOn: boolean,
): CameraPicture {
  const source =
    cameraSource.kind === 'automatic' ? automaticSource : cameraSource;
  if (
    source.kind === 'file' ||
    source.kind === 'webcam' ||
    source.kind === 'broken'
  ) {
    return source;
  }
  const { plate, mileageKm } = sceneVehicle;
  if (source.kind !== 'scene') {
    return { plate, mileageKm, ...source, quality: 'good' };
  }
  const unlitQuality = isTorchOn ? 'good' : 'dark';
  const quality = sceneQuality === 'unlit' ? unlitQuality : sceneQuality;
  return { plate, mileageKm, ...source, quality };
}
