import { initializeSkia } from '../../test/native/fakes/skia';
import { createImaging } from './imaging.adapter';

beforeAll(initializeSkia);

it('loads a typeface with a glyph for every timestamp character', async () => {
  const typeface = await createImaging().getStampTypeface();
  const missingGlyphId = 0;
  expect(typeface.getGlyphIDs('0123456789-:+ UTC')).not.toContain(
    missingGlyphId,
  );
});

it('loads the typeface once', async () => {
  const imaging = createImaging();
  expect(await imaging.getStampTypeface()).toBe(
    await imaging.getStampTypeface(),
  );
});
