import sharp from 'sharp';

import { expect, test } from './support/fixtures';
import { choosePhoto, locatePhotoPixel } from './support/photos';

const PHOTO = { width: 1600, height: 1200 };

// Drawn at 20 px/cm along a 3-4-5 diagonal: an A4 edge of 29.7 cm and a fish of 60 cm.
const REFERENCE_ENDS = [
  { x: 200, y: 600 },
  { x: 675.2, y: 956.4 },
];
const [SNOUT, TAIL] = [
  { x: 440, y: 300 },
  { x: 1400, y: 1020 },
];

/** The pixels are stored on their side, with an EXIF orientation that turns them upright. */
async function drawRotatedPhoto() {
  const drawLine = ([from, to], color) =>
    `<path d="M${from.x} ${from.y}L${to.x} ${to.y}" stroke="${color}" stroke-width="90"/>`;
  const svg = `<svg width="1600" height="1200"><rect width="100%" height="100%" fill="green"/>
    ${drawLine(REFERENCE_ENDS, 'white')}${drawLine([SNOUT, TAIL], 'silver')}</svg>`;
  return sharp(Buffer.from(svg)).rotate(270).withMetadata({ orientation: 6 }).jpeg().toBuffer();
}

async function tapPixels(angler, pixels) {
  for (const pixel of pixels) {
    const { x, y } = await locatePhotoPixel(angler, PHOTO, pixel);
    await angler.page.mouse.click(x, y);
  }
}

async function markPhoto(angler, { referenceEnds = REFERENCE_ENDS, typedLength } = {}) {
  await choosePhoto(angler, await drawRotatedPhoto());
  await angler.tap(typedLength ? 'Ruler' : 'A4 sheet', 'radio');
  if (typedLength) await angler.type('Known length', typedLength);
  await angler.tap('Done');
  await tapPixels(angler, referenceEnds);
  await angler.tap('Mark the fish');
  await tapPixels(angler, [SNOUT, TAIL]);
}

function expectLength(angler, expected) {
  const getError = async () =>
    Math.abs(parseFloat(await angler.role('status').innerText()) / expected - 1);
  return expect.poll(getError).toBeLessThan(0.01);
}

test('a fish in a rotated photo is measured within 1% and confirmed into the open form', async ({
  angler,
}) => {
  await angler.open('/catch/new');
  await angler.type('Notes', 'By the reeds');
  await angler.tap('Measure');
  await markPhoto(angler);
  await expectLength(angler, 60);

  await angler.tap('Use this length');

  await expect(angler.role('textbox', 'Length')).toHaveValue(/^(59\.[5-9]|60(\.[1-5])?)$/);
  await expect(angler.role('textbox', 'Notes')).toHaveValue('By the reeds');
});

test('dragging the tail changes the length', async ({ angler, page }) => {
  await angler.open('/photo/measure');
  await markPhoto(angler);
  const from = await locatePhotoPixel(angler, PHOTO, TAIL);
  const to = await locatePhotoPixel(angler, PHOTO, { x: 1240, y: 900 });

  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 8 });
  await page.mouse.up();

  await expectLength(angler, 50);
});

test('the arrows move a point without dragging', async ({ angler }) => {
  await angler.open('/photo/measure');
  await markPhoto(angler);

  await angler.role('button', 'Move right').click({ clickCount: 25 });

  await expectLength(angler, 61.6);
});

test('a short reference gives a warning', async ({ angler }) => {
  await angler.open('/photo/measure');

  await markPhoto(angler, {
    referenceEnds: [
      { x: 200, y: 600 },
      { x: 290, y: 600 },
    ],
    typedLength: '4,5',
  });

  await angler.sees('The reference is too small');
});
