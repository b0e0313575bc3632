import { describe, expect, it } from 'vitest';
import { formatStampLines } from './stamp-text.util';

describe('formatStampLines', () => {
  it.each([
    ['2027-01-08T05:30:12.345+01:00', '2027-01-08 05:30:12 UTC+01:00'],
    ['2027-01-08T23:59:59-03:30', '2027-01-08 23:59:59 UTC-03:30'],
    ['2027-01-08T05:30:12Z', '2027-01-08 05:30:12 UTC+00:00'],
  ])('keeps the local time and offset of %s', (takenAt, expected) => {
    expect(formatStampLines({ takenAt })).toEqual([expected]);
  });

  it('rejects a time without an offset', () => {
    expect(() => formatStampLines({ takenAt: '2027-01-08T05:30:12' })).toThrow(
      'with an offset',
    );
  });

  it.each([
    [{ plate: 'B-VR 1234', angleLabel: 'Przód' }, 'B-VR 1234 · Przód'],
    [{ plate: ' B-VR\n1234 ' }, 'B-VR 1234'],
    [{ angleLabel: 'Ru\u0308ckseite' }, 'Rückseite'],
  ])('formats %j as the first line', (subject, expected) => {
    const [firstLine] = formatStampLines({
      takenAt: '2027-01-08T05:30:12Z',
      ...subject,
    });
    expect(firstLine).toBe(expected);
  });
});
