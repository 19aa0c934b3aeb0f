import sharp from 'sharp';

import { DRAWINGS } from '../../scripts/art/fish';
import { memoizeAsync } from '../../utils/memoizeAsync';

/** The blur turns the engraved lines into tone. */
const renderFish = memoizeAsync((speciesId) =>
  sharp(Buffer.from(DRAWINGS[speciesId]())).blur(2).png().toBuffer(),
);

/** Returns a sharp pipeline of a 1600 x 1200 image of drawn fish on a plain background. */
export async function drawFishPhoto(...placements) {
  const layers = placements.map(async ({ speciesId, width = 1080, left = 260, top = 330 }) => ({
    input: await sharp(await renderFish(speciesId))
      .resize(width, width / 2)
      .png()
      .toBuffer(),
    left,
    top,
  }));
  const background = sharp({
    create: { width: 1600, height: 1200, channels: 3, background: '#8A8070' },
  });
  return sharp(
    await background
      .composite(await Promise.all(layers))
      .jpeg({ quality: 95 })
      .toBuffer(),
  );
}
