export {
  processPhoto,
  type ProcessedPhoto,
  type ProcessPhotoOptions,
  type StampedImage,
} from './photo-processing.service';
export {
  assessPhoto,
  type PhotoAssessment,
  type PhotoVerdict,
} from './quality-gate.service';
export type { PhotoStamp } from './stamp-text.util';
