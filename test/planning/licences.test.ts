import { describe, expect, it } from 'vitest';

import { findRecord } from '@/db/readRecords';
import { API_LIMITS } from '@/domain/api/limits';
import { getTermEnd } from '@/domain/licences/terms';
import { checkLicenceCoverage, getLicenceStatus, sortLicences } from '@/domain/licences/validity';
import { createLicence, readPdf, updateLicence } from '@/services/licences';
import { loadMediaBytes } from '@/services/mediaFiles';
import { listDates } from '@/utils/dateRange';

import { createTestPhone } from '../support/createTestPhone';
import { buildLicence, PDF_BYTES } from '../support/planningFactories';

it.each([
  ['2025-12-31', 'upcoming'],
  ['2026-01-01', 'valid'],
  ['2026-12-16', 'valid'],
  ['2026-12-17', 'expiring'],
  ['2026-12-31', 'expiring'],
  ['2027-01-01', 'expired'],
])('on %s a licence for 2026 is %s', (date, expected) => {
  expect(getLicenceStatus(buildLicence(), date)).toBe(expected);
});

it('never expires a licence without an end date', () => {
  expect(getLicenceStatus(buildLicence({ validTo: null }), '2099-01-01')).toBe('valid');
});

it('sorts the licences that are valid today first', () => {
  const expired = buildLicence({ validTo: '2026-02-01' });
  const upcoming = buildLicence({ validFrom: '2026-12-01' });
  const valid = buildLicence();

  expect(sortLicences([expired, upcoming, valid], '2026-10-13')).toEqual([
    valid,
    upcoming,
    expired,
  ]);
});

it.each([
  ['day', '2026-10-13', '2026-10-13'],
  ['week', '2026-12-28', '2027-01-03'],
  ['year', '2027-03-01', '2028-02-29'],
  ['year', '2028-02-29', '2029-02-28'],
  ['calendar-year', '2026-10-13', '2026-12-31'],
])('ends a %s from %s on %s', (term, validFrom, expected) => {
  expect(getTermEnd(term, validFrom)).toBe(expected);
});

describe('coverage of a trip over New Year', () => {
  const dates = listDates('2026-12-30', '2027-01-02');

  it('names the days after the licence ends', () => {
    expect(checkLicenceCoverage([buildLicence()], 'se', dates).uncoveredDates).toEqual([
      '2027-01-01',
      '2027-01-02',
    ]);
  });

  it('combines consecutive licences', () => {
    const renewal = buildLicence({ validFrom: '2027-01-01', validTo: '2027-12-31' });

    expect(checkLicenceCoverage([buildLicence(), renewal], 'se', dates).uncoveredDates).toEqual([]);
  });

  it('ignores a licence for another country', () => {
    expect(checkLicenceCoverage([buildLicence()], 'no', dates)).toEqual({
      matches: [],
      uncoveredDates: dates,
    });
  });
});

describe('readPdf', () => {
  async function readContent(content, sizeBytes = null) {
    const phone = createTestPhone();
    await phone.files.writeBytes('inbox/licence.pdf', Buffer.from(content));
    const uri = await phone.files.findUri('inbox/licence.pdf');
    return readPdf(phone, { uri, name: 'licence.pdf', mimeType: 'application/pdf', sizeBytes });
  }

  it.each([
    ['a web page', '<html>Log in</html>'],
    ['an empty file', ''],
  ])('rejects %s that is named as a PDF', async (_, content) => {
    expect(await readContent(content)).toEqual({ problem: 'not-pdf' });
  });

  it('rejects a file that is too large to upload', async () => {
    expect(await readContent(PDF_BYTES, API_LIMITS.mediaBytes + 1)).toEqual({
      problem: 'too-large',
    });
  });
});

describe('the stored PDF', () => {
  async function readStoredPdf(phone, licenceId) {
    const { fileKey } = await findRecord(phone.db, 'licences', licenceId);
    return Buffer.from(await loadMediaBytes(phone, fileKey));
  }

  it('equals the original byte for byte', async () => {
    const phone = createTestPhone();
    const licenceId = await createLicence(phone, buildLicence(), PDF_BYTES);

    expect(await readStoredPdf(phone, licenceId)).toEqual(PDF_BYTES);
  });

  it('survives an edit of the title', async () => {
    const phone = createTestPhone();
    const licenceId = await createLicence(phone, buildLicence(), PDF_BYTES);
    await updateLicence(phone, licenceId, { title: 'Bolmen' });

    expect(await readStoredPdf(phone, licenceId)).toEqual(PDF_BYTES);
  });

  it('can be replaced', async () => {
    const phone = createTestPhone();
    const licenceId = await createLicence(phone, buildLicence(), PDF_BYTES);
    const replacement = Buffer.from('%PDF-1.7 renewed');
    await updateLicence(phone, licenceId, {}, replacement);

    expect(await readStoredPdf(phone, licenceId)).toEqual(replacement);
  });
});
