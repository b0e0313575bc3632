import { createFormat } from '../../../test/native/fakes/phone';
import { selectPhotoFormat } from './photo-format.util';

it.each([
  [
    'the smallest format that is large enough',
    createFormat(2048, 1536),
    [createFormat(4032, 3024), createFormat(1600, 1200)],
  ],
  [
    '4:3 over a smaller square format',
    createFormat(1920, 1440),
    [createFormat(1440, 1440)],
  ],
  [
    '16:9 when no 4:3 format is large enough',
    createFormat(2560, 1440),
    [createFormat(1600, 1200)],
  ],
  [
    'the largest format when none is large enough',
    createFormat(1600, 1200),
    [createFormat(640, 480), createFormat(1920, 1080)],
  ],
  [
    'the preview nearest to 1080p among equal photo sizes',
    createFormat(4032, 3024, 1440, 1080),
    [createFormat(4032, 3024, 192, 144), createFormat(4032, 3024, 4032, 3024)],
  ],
])('selects %s', (_description, expected, otherFormats) => {
  expect(selectPhotoFormat([...otherFormats, expected])).toBe(expected);
});
