import { randomUUID } from 'node:crypto';

export const buildPlan = (fields = {}) => ({
  destination: { kind: 'region', regionId: 'vanern' },
  startDate: '2026-10-16',
  endDate: '2026-10-18',
  speciesIds: ['pike'],
  checklist: [],
  notes: '',
  createdAt: Date.parse('2026-10-01T12:00Z'),
  ...fields,
});

export const buildLicence = (fields = {}) => ({
  title: 'Fiskekort',
  jurisdictionId: 'se',
  region: '',
  validFrom: '2026-01-01',
  validTo: '2026-12-31',
  fileKey: randomUUID(),
  createdAt: Date.parse('2026-01-01T12:00Z'),
  ...fields,
});

/** A one-page PDF. The comment holds bytes that a text conversion would corrupt. */
export const PDF_BYTES = Buffer.from(
  [
    '%PDF-1.4',
    '%\xe2\xe3\xcf\xd3\x00\xff\r',
    '1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj',
    '2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj',
    '3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]>>endobj',
    'trailer<</Root 1 0 R>>',
    '%%EOF',
  ].join('\n'),
  'latin1',
);
