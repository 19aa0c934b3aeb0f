import { drawFishPhoto } from '../support/drawFishPhoto';
import { expect, test } from './support/fixtures';
import { listAxeViolations } from './support/listAxeViolations';
import { choosePhoto, locatePhotoPixel } from './support/photos';

const drawJpeg = async (...placements) => (await drawFishPhoto(...placements)).toBuffer();
const getFirstCandidate = (angler) => angler.role('button', /% likely/);

test('a shared photo is identified, and a tap fills the catch form', async ({ angler }) => {
  await angler.open('/');
  await angler.shareFile({
    name: 'fish.jpg',
    mimeType: 'image/jpeg',
    buffer: await drawJpeg({ speciesId: 'perch' }),
  });

  await getFirstCandidate(angler).click();

  await expect(angler.role('button', /Species.*Perch/)).toBeVisible();
  await expect(angler.role('button', 'Remove photo')).toBeVisible();
});

test('no model is loaded before there is a photo', async ({ angler, page }) => {
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));

  await angler.open('/photo/identify');
  await angler.sees('Choose photo');

  expect(urls.filter((url) => /\.(tflite|wasm)/.test(url))).toEqual([]);
});

test('framing selects the smaller of two fish', async ({ angler, page }) => {
  await angler.open('/photo/identify');
  await choosePhoto(
    angler,
    await drawJpeg(
      { speciesId: 'perch', top: 0 },
      { speciesId: 'pike', width: 900, left: 350, top: 620 },
    ),
  );
  await expect(getFirstCandidate(angler)).toContainText('Perch');

  await angler.tap('Frame the fish');
  const { x, y } = await locatePhotoPixel(
    angler,
    { width: 1600, height: 1200 },
    { x: 300, y: 570 },
  );
  await page.mouse.click(x, y);
  await angler.tap('Identify');

  await expect(getFirstCandidate(angler)).toContainText('Pike');
});

test('a photo without a fish says so, and its closest fish read "Not sure"', async ({ angler }) => {
  await angler.open('/photo/identify');
  await choosePhoto(angler, await drawJpeg());
  await angler.sees('No fish found');

  await angler.tap('Show the closest fish anyway');

  await angler.sees('Not sure');
});

test('a look-alike can be logged from the comparison', async ({ angler }) => {
  await angler.open('/photo/identify');
  await choosePhoto(angler, await drawJpeg({ speciesId: 'perch' }));

  await angler.tap('Compare look-alikes');
  await angler.role('dialog').getByRole('button', { name: 'Zander' }).first().click();

  await expect(angler.role('button', /Species.*Zander/)).toBeVisible();
});

test('a broken file gives a message', async ({ angler }) => {
  await angler.open('/');

  await angler.shareFile({
    name: 'fish.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('broken'),
  });

  await angler.sees('That file could not be opened as a photo');
});

test('the result passes axe', async ({ angler, page }) => {
  await angler.open('/photo/identify');
  await choosePhoto(angler, await drawJpeg({ speciesId: 'perch' }));
  await expect(getFirstCandidate(angler)).toBeVisible();

  expect(await listAxeViolations(page)).toEqual([]);
});
