import { put } from '../support/factories';
import { buildLicence, PDF_BYTES } from '../support/planningFactories';
import { expect, test } from './support/fixtures';

const AFTERNOON = '2026-10-13T14:00+02:00';
const PDF_FILE = { name: 'VISpas_2026.pdf', mimeType: 'application/pdf', buffer: PDF_BYTES };

async function pickFile(angler, file) {
  const fileChooser = angler.page.waitForEvent('filechooser');
  await angler.tap(/^PDF:/);
  await (await fileChooser).setFiles(file);
}

test('a shared PDF opens a new licence for title and validity dates @acceptance-11', async ({
  angler,
}) => {
  await angler.open('/', { at: AFTERNOON });

  await angler.shareFile(PDF_FILE);
  await expect(angler.role('textbox', 'Title')).toHaveValue('VISpas 2026');
  await angler.type('Title', 'Week permit');
  await angler.tap(/^Valid to/);
  await angler.tap('Monday 19 October', 'radio');
  await angler.tap('Save licence');

  await expect(angler.role('button', /^Week permit/)).toContainText(
    /Netherlands\s*Expires in 6 days\s*13 Oct 2026 – 19 Oct 2026/,
  );
});

test('a PDF shared during onboarding is saved, and onboarding continues', async ({ angler }) => {
  await angler.open('/', { settings: { onboarded: false }, records: [] });
  await expect(angler.page).toHaveURL(/onboarding/);

  await angler.shareFile(PDF_FILE);
  await angler.tap('One year');
  await angler.tap('Save licence');

  await expect(angler.page).toHaveURL(/onboarding/);
  await angler.page.goto('/licences');
  await angler.sees('VISpas 2026');
});

test('a picked PDF reaches the viewer byte for byte after a restart', async ({ angler }) => {
  await angler.open('/licences');
  await angler.tap('Add a licence');
  await pickFile(angler, PDF_FILE);
  await angler.tap('One year');
  await angler.tap('Save licence');
  await angler.sees('Licence saved');
  await expect(angler.page).toHaveURL(/\/licences$/);

  await angler.page.reload();
  await angler.tap(/^VISpas 2026/);

  const viewedBytes = await angler.page
    .getByTitle('VISpas 2026')
    .evaluate(async (frame) => [...new Uint8Array(await (await fetch(frame.src)).arrayBuffer())]);
  expect(Buffer.from(viewedBytes)).toEqual(PDF_BYTES);
});

test('a file that is not a PDF gets a clear message', async ({ angler }) => {
  await angler.open('/licences');

  await angler.shareFile({ ...PDF_FILE, buffer: Buffer.from('<html>Log in</html>') });

  await angler.sees('That file is not a PDF.');
});

test('deleting a licence can be undone', async ({ angler }) => {
  await angler.open('/licences', { records: [put('licences', buildLicence())] });
  await angler.tap(/^Fiskekort/);
  await angler.tap('Delete licence');
  await angler.sees('No licences yet');

  await angler.tap('Undo');

  await angler.sees('Fiskekort');
});
