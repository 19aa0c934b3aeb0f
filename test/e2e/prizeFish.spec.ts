import { aCatch, put } from '../support/factories';
import { expect, test } from './support/fixtures';

async function openPrizeFish(angler) {
  await angler.tap('Profile');
  await angler.tap('Prize fish');
}

test('a 92 cm pike earns silver, on save and in Prize fish @acceptance-1', async ({ angler }) => {
  await angler.open('/', { records: [] });
  await angler.tap('Log catch');
  await angler.type('Length', '92');
  await angler.tap('Save');
  await angler.sees('Silver cup');
  await angler.tap('Done');
  await openPrizeFish(angler);
  await expect(angler.role('button', /Pike.*92\scm.*Silver.*18\scm short of gold/)).toBeVisible();
});

test('a catch without a length earns no award @acceptance-2', async ({ angler }) => {
  await angler.open('/', { records: [] });
  await angler.tap('Log catch');
  await angler.type('Weight', '15');
  await angler.tap('Save');
  await angler.sees('Catch saved.');
  await openPrizeFish(angler);
  await angler.sees('No prize fish yet');
});

test('deleting the holder moves the award, and undo moves it back @acceptance-3', async ({
  angler,
}) => {
  const records = [92, 70].map((lengthCm) =>
    put('catches', aCatch({ speciesId: 'zander', lengthCm })),
  );
  await angler.open('/prize-fish', { records });
  await angler.tap(/Zander.*92\scm.*Gold/);
  await angler.tap('Delete catch');
  await expect(angler.role('button', /Zander.*70\scm.*Bronze/)).toBeVisible();
  await angler.tap('Undo');
  await expect(angler.role('button', /Zander.*92\scm.*Gold/)).toBeVisible();
});
