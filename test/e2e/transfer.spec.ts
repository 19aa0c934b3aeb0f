import { readFile } from 'node:fs/promises';

import { encodeWorkbook } from '../../dev/sampleData/encodeWorkbook';
import { aCatch, put } from '../support/factories';
import { expect, test } from './support/fixtures';
import { listAxeViolations } from './support/listAxeViolations';

const SWEDISH_LOG = [
  'Fiskedagbok 2025',
  'Datum;Tid;Art;Längd (cm);Plats;Lat;Lon',
  '2025-05-17;05.40;Gädda;92,5;Udden;59,4;17,5',
  'i våras;06.15;Gös;61;Udden;;',
].join('\r\n');

async function pickFile(angler, content, buttonLabel = 'Choose a file') {
  const fileChooser = angler.page.waitForEvent('filechooser');
  await angler.tap(buttonLabel);
  const file = {
    name: 'records',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  };
  await (await fileChooser).setFiles(file);
}

async function downloadFile(angler, buttonLabel) {
  const download = angler.page.waitForEvent('download');
  await angler.tap(buttonLabel);
  return readFile(await (await download).path());
}

test('a spreadsheet is previewed with its unusable row, then imported into the log', async ({
  angler,
}) => {
  await angler.open('/import');
  await pickFile(angler, SWEDISH_LOG);
  await angler.sees('Row 4 is left out: “i våras” is not a date');
  await angler.tap(/^Import$/);
  await angler.tap('Open the log');
  await expect(angler.page).toHaveURL(/\/log/);
  await angler.sees(/92\.5\scm/);
});

test('a second import of the same file has nothing to add', async ({ angler }) => {
  await angler.open('/import');
  await pickFile(angler, SWEDISH_LOG);
  await angler.tap(/^Import$/);
  await angler.sees('Your records are in');
  await pickFile(angler, SWEDISH_LOG, 'Another file');
  await angler.sees('Everything in this file is already in your log.');
  await expect(angler.role('button', /^Import$/)).toBeDisabled();
});

test('an import can be undone after a restart', async ({ angler }) => {
  await angler.open('/import', { records: [] });
  await pickFile(angler, SWEDISH_LOG);
  await angler.tap(/^Import$/);
  await angler.sees('Your records are in');
  await angler.page.reload();
  await angler.tap('Undo import');
  await angler.tap(/^Undo$/);
  await angler.sees('The import was undone.');
  await angler.page.goto('/export');
  await angler.sees('Nothing to export yet');
});

test('answers and a corrected column update the preview and unblock the import', async ({
  angler,
}) => {
  await angler.open('/import');
  await pickFile(angler, 'Date,Pituus\n01/02/2024,20');
  await expect(angler.role('button', /^Import$/)).toBeDisabled();
  expect(await listAxeViolations(angler.page)).toEqual([]);

  await angler.tap(/Feb/, 'radio');
  await angler.tap('Pituus');
  await angler.tap('Length', 'radio');
  await angler.tap('Choose a species');
  await angler.tap('Pike', 'radio');

  await angler.tap('Inches', 'radio');

  await angler.sees(/50\.8\scm/);
  await expect(angler.role('button', /^Import$/)).toBeEnabled();
});

test('a file in another encoding is refused with advice on saving it', async ({ angler }) => {
  await angler.open('/import');
  await pickFile(angler, Buffer.from(SWEDISH_LOG, 'latin1'));
  await angler.sees('choose Save As and then “CSV UTF-8”');
  expect(await listAxeViolations(angler.page)).toEqual([]);
});

test('a large workbook is read without Worker, which phones lack', async ({ angler }) => {
  const rows = Array.from({ length: 6000 }, () => [{ serial: 45794 }, 'Pike']);
  await angler.page.addInitScript(() => delete window.Worker);
  await angler.open('/import');
  await pickFile(angler, encodeWorkbook({ Log: [['Date', 'Species'], ...rows] }));
  await angler.sees('Show all 6,000');
});

test('a local-only user exports a CSV file', async ({ angler }) => {
  await angler.open('/export', { records: [put('catches', aCatch({ lengthCm: 92.5 }))] });
  const file = await downloadFile(angler, 'Export as CSV');
  expect(file.toString()).toContain('Catch,2026-10-13,17:30:00,Pike,1,92.5');
  expect(await listAxeViolations(angler.page)).toEqual([]);
});

test('a backup brings back a deleted catch on request', async ({ angler }) => {
  const fish = put('catches', aCatch({ lengthCm: 92.5 }));
  await angler.open('/export', { records: [fish] });
  const backup = await downloadFile(angler, 'Save a backup');
  await angler.write([{ kind: 'catches', id: fish.id, remove: true }]);

  await angler.page.goto('/import');
  await pickFile(angler, backup);
  await angler.tap('Bring back deleted records', 'switch');
  await angler.tap('Restore');
  await angler.tap('Open the log');
  await angler.sees(/92\.5\scm/);
});
