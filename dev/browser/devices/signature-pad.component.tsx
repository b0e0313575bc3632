import { useRef, useState, type PointerEvent } from 'react';
import type { SignaturePadProps } from '../../../src/core/devices';

const STROKE_WIDTH = 3;

function getPoint(event: PointerEvent): string {
  const { left, top } = event.currentTarget.getBoundingClientRect();
  return `${(event.clientX - left).toFixed(1)},${(event.clientY - top).toFixed(1)}`;
}

/** Like the phone's pad, the document has one `path` per segment. */
function serializeSignature(segments: string[], { width, height }: DOMRect) {
  const paths = segments.map(
    segment =>
      `<path d="${segment}" stroke-width="${STROKE_WIDTH}" stroke="black" fill="none" stroke-linecap="round"></path>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" width="${width}" height="${height}">${paths.join('')}</svg>`;
}

export function SignaturePad({ onChange }: SignaturePadProps) {
  const segments = useRef<string[]>([]);
  const lastPoint = useRef<string | null>(null);
  const [pathData, setPathData] = useState('');

  function startStroke(event: PointerEvent) {
    event.currentTarget.setPointerCapture(event.pointerId);
    lastPoint.current = getPoint(event);
    extendStroke(event);
  }

  function extendStroke(event: PointerEvent) {
    const start = lastPoint.current;
    if (start) {
      const end = getPoint(event);
      segments.current.push(`M ${start} C ${start} ${end} ${end}`);
      lastPoint.current = end;
      setPathData(segments.current.join(' '));
    }
  }

  function endStroke(event: PointerEvent) {
    lastPoint.current = null;
    const bounds = event.currentTarget.getBoundingClientRect();
    onChange(serializeSignature(segments.current, bounds));
  }

  return (
    <svg
      className="device-view signature-pad"
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
      onLostPointerCapture={endStroke}
    >
      <path d={pathData} strokeWidth={STROKE_WIDTH} />
    </svg>
  );
}
