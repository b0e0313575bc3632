/** The pad fills its parent and draws black on white. Remount it with a new `key` to clear it. */
export interface SignaturePadProps {
  /** Called after each stroke with the whole drawing as an SVG document. */
  onChange(signatureSvg: string): void;
}
