export interface PhotoStamp {
  /** ISO 8601 with the capture's UTC offset, such as `2027-01-08T05:30:12+01:00`. */
  takenAt: string;
  plate?: string;
  /** Already translated. */
  angleLabel?: string;
}

const TIMESTAMP_PATTERN =
  /^(\d{4}-\d{2}-\d{2})T(\d{2}:\d{2}(?::\d{2})?)(?:\.\d+)?(Z|[+-]\d{2}:\d{2})$/;

/** Reformats the text, because parsing it as a `Date` would lose the capture's offset. */
function formatTimestamp(takenAt: string): string {
  const match = TIMESTAMP_PATTERN.exec(takenAt);
  if (!match) {
    throw new Error(
      `takenAt must be ISO 8601 with an offset, got "${takenAt}"`,
    );
  }
  const [, date, time, offset] = match;
  return `${date} ${time} UTC${offset === 'Z' ? '+00:00' : offset}`;
}

/** Skia draws one glyph per code point, so accents are composed and whitespace is collapsed. */
function normalizeLabel(label = ''): string {
  return label.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns the stamp's lines from top to bottom. */
export function formatStampLines({
  takenAt,
  plate,
  angleLabel,
}: PhotoStamp): string[] {
  const subject = [plate, angleLabel]
    .map(normalizeLabel)
    .filter(Boolean)
    .join(' · ');
  return [subject, formatTimestamp(takenAt)].filter(Boolean);
}
