/** A new fleet's `blurThreshold`. A photo with a lower sharpness score is refused. */
export const DEFAULT_BLUR_THRESHOLD = 0.035;
