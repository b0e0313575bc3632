// The pad draws each curve segment as its own path: "M start C control control end".
const SEGMENT_PATTERN = /M ([-\d.]+),([-\d.]+) C \S+ \S+ ([-\d.]+),([-\d.]+)/g;

const OUTLINE_MARGIN = 16;

function parseSegments(signatureSvg: string) {
  return Array.from(signatureSvg.matchAll(SEGMENT_PATTERN), match => ({
    pathData: match[0],
    start: { x: Number(match[1]), y: Number(match[2]) },
    end: { x: Number(match[3]), y: Number(match[4]) },
  }));
}

/** In points. Dots do not count. */
export function measureInkLength(signatureSvg: string): number {
  return parseSegments(signatureSvg).reduce(
    (length, { start, end }) =>
      length + Math.hypot(end.x - start.x, end.y - start.y),
    0,
  );
}

function calculateExtent(coordinates: number[]) {
  const min = Math.min(...coordinates) - OUTLINE_MARGIN;
  return { min, size: Math.max(...coordinates) + OUTLINE_MARGIN - min };
}

/** The ink as one cropped path. Rendering `signatureSvg` itself would mount a native view per segment. */
export function createSignatureOutline(signatureSvg: string) {
  const segments = parseSegments(signatureSvg);
  const points = segments.flatMap(({ start, end }) => [start, end]);
  const x = calculateExtent(points.map(point => point.x));
  const y = calculateExtent(points.map(point => point.y));
  return {
    pathData: segments.map(segment => segment.pathData).join(' '),
    viewBox: `${x.min} ${y.min} ${x.size} ${y.size}`,
  };
}
