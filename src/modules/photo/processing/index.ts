export { processPhoto } from './photo-processing.service';
export { assessPhoto, type PhotoVerdict } from './quality-gate.service';
