import { PHOTO_ANGLES } from '@vanround/contract';

export const SCENE_SUBJECTS = [...PHOTO_ANGLES, 'damage', 'proof'] as const;
export type SceneSubject = (typeof SCENE_SUBJECTS)[number];

/** The torch brightens `unlit`. It has no effect on `dark`. */
export type SceneQuality = 'good' | 'dark' | 'unlit' | 'blurry' | 'small';

export const SAMPLE_BARCODE = 'NL4004711023';

type SceneSource = { kind: 'scene'; subject: SceneSubject };
type CodeSource =
  | { kind: 'label'; plate: string; qrCode: string }
  | { kind: 'barcode'; value: string };
type FileSource = { kind: 'file'; id: string; name: string };

export type CameraSource =
  | { kind: 'automatic' }
  | SceneSource
  | CodeSource
  | FileSource
  | { kind: 'webcam' }
  | { kind: 'broken' };

export type Drawing = (SceneSource | CodeSource) & {
  quality: Exclude<SceneQuality, 'unlit'>;
  plate: string;
  mileageKm: number;
};

/** A `CameraSource` with every choice made. */
export type CameraPicture =
  Drawing | FileSource | { kind: 'webcam' } | { kind: 'broken' };
