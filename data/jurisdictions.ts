// A `published` closure was read on an official or secondary page, many of them undated. Dates
// that move each year, such as "the last Saturday of May", are rounded.
import type { FishId } from '@/types/guideIds';
import type { ClosedSeason, Jurisdiction, JurisdictionId } from '@/types/jurisdiction';
import { WATER_KINDS } from '@/types/water';

const INLAND = ['lake', 'river'] as const;
const RIVER = ['river'] as const;
const SEA = ['coast', 'open-sea'] as const;

// prettier-ignore
const COARSE_FISH: FishId[] = [
  'pike', 'perch', 'zander', 'grayling', 'carp', 'crucian-carp', 'grass-carp', 'tench', 'bream',
  'silver-bream', 'roach', 'rudd', 'ide', 'chub', 'dace', 'barbel', 'asp', 'wels',
];

const SEA_BASS_RELEASE: ClosedSeason = {
  speciesIds: ['sea-bass'],
  waters: SEA,
  period: ['02-01', '03-31'],
  scope: 'release-only',
  basis: 'published',
};

const EEL_BAN: ClosedSeason = {
  speciesIds: ['eel'],
  waters: WATER_KINDS,
  period: null,
  scope: 'general',
  basis: 'model-estimated',
};

// prettier-ignore
export const JURISDICTIONS: Record<JurisdictionId, Jurisdiction> = {
  se: {
    territoryIds: ['Q34'],
    authorities: {
      freshwater: ['svenskafiskeregler.se', 'havochvatten.se'],
      marine: ['svenskafiskeregler.se', 'havochvatten.se'],
    },
    closedSeasons: [
      { speciesIds: ['pike'], waters: SEA, period: ['04-01', '05-31'], scope: 'regional', basis: 'model-estimated' },
      { speciesIds: ['salmon', 'sea-trout'], waters: WATER_KINDS, period: ['10-01', '03-31'], scope: 'regional', basis: 'model-estimated' },
      EEL_BAN,
    ],
  },
  no: {
    // Mainland Norway.
    territoryIds: ['Q98059339'],
    authorities: { freshwater: ['miljodirektoratet.no'], marine: ['fiskeridir.no'] },
    closedSeasons: [
      { speciesIds: ['salmon', 'sea-trout'], waters: INLAND, period: ['09-01', '05-31'], scope: 'general', basis: 'model-estimated' },
      { speciesIds: ['halibut'], waters: SEA, period: ['12-20', '04-20'], scope: 'general', basis: 'model-estimated' },
      EEL_BAN,
    ],
  },
  dk: {
    // Without Greenland and the Faroe Islands.
    territoryIds: ['Q35'],
    authorities: { freshwater: ['fisketegn.dk'], marine: ['fisketegn.dk'] },
    closedSeasons: [
      { speciesIds: ['sea-trout'], waters: INLAND, period: ['11-16', '01-15'], scope: 'general', basis: 'published' },
      { speciesIds: ['sea-trout'], waters: SEA, period: ['11-16', '01-15'], scope: 'coloured-fish', basis: 'published' },
      { speciesIds: ['salmon', 'brown-trout'], waters: INLAND, period: ['11-16', '01-15'], scope: 'general', basis: 'model-estimated' },
      { speciesIds: ['pike'], waters: INLAND, period: ['04-01', '04-30'], scope: 'general', basis: 'published' },
      { speciesIds: ['pike'], waters: SEA, period: ['04-01', '05-15'], scope: 'general', basis: 'model-estimated' },
      { speciesIds: ['zander'], waters: INLAND, period: ['05-01', '05-31'], scope: 'general', basis: 'published' },
    ],
  },
  fi: {
    territoryIds: ['Q33'],
    authorities: {
      freshwater: ['eraluvat.fi', 'kalastusrajoitus.fi'],
      marine: ['eraluvat.fi', 'kalastusrajoitus.fi'],
    },
    closedSeasons: [
      { speciesIds: ['salmon', 'sea-trout', 'brown-trout'], waters: RIVER, period: ['09-01', '11-30'], scope: 'general', basis: 'model-estimated' },
    ],
  },
  nl: {
    // Without the Caribbean islands.
    territoryIds: ['Q55'],
    authorities: {
      freshwater: ['sportvisserijnederland.nl'],
      marine: ['sportvisserijnederland.nl', 'rvo.nl'],
    },
    closedSeasons: [
      { speciesIds: ['pike'], waters: INLAND, period: ['03-01', '05-31'], scope: 'general', basis: 'published' },
      { speciesIds: ['zander', 'perch'], waters: INLAND, period: ['04-01', '05-31'], scope: 'general', basis: 'published' },
      { speciesIds: ['salmon', 'sea-trout'], waters: WATER_KINDS, period: null, scope: 'release-only', basis: 'published' },
      { speciesIds: ['grayling', 'dace', 'burbot', 'wels'], waters: INLAND, period: null, scope: 'release-only', basis: 'model-estimated' },
      { ...EEL_BAN, scope: 'release-only', basis: 'published' },
      SEA_BASS_RELEASE,
    ],
  },
  be: {
    territoryIds: ['Q31'],
    authorities: { freshwater: ['natuurenbos.be', 'permisdepeche.be'], marine: ['lv.vlaanderen.be'] },
    closedSeasons: [
      { speciesIds: COARSE_FISH, waters: INLAND, period: ['04-16', '05-31'], scope: 'regional', basis: 'published' },
      { speciesIds: ['brown-trout'], waters: RIVER, period: ['10-01', '03-15'], scope: 'general', basis: 'model-estimated' },
      SEA_BASS_RELEASE,
    ],
  },
  de: {
    territoryIds: ['Q183'],
    authorities: { freshwater: ['lallf.de'], marine: ['lallf.de'] },
    closedSeasons: [
      { speciesIds: ['pike'], waters: WATER_KINDS, period: ['02-15', '04-30'], scope: 'regional', basis: 'model-estimated' },
      { speciesIds: ['zander'], waters: WATER_KINDS, period: ['04-01', '05-31'], scope: 'regional', basis: 'model-estimated' },
      { speciesIds: ['brown-trout', 'sea-trout', 'salmon'], waters: INLAND, period: ['10-15', '03-15'], scope: 'regional', basis: 'model-estimated' },
      { speciesIds: ['cod'], waters: SEA, period: null, scope: 'regional', basis: 'model-estimated' },
      SEA_BASS_RELEASE,
    ],
  },
  fr: {
    // Metropolitan France.
    territoryIds: ['Q212429'],
    authorities: { freshwater: ['cartedepeche.fr'], marine: ['mer.gouv.fr'] },
    closedSeasons: [
      { speciesIds: ['brown-trout'], waters: INLAND, period: ['09-20', '03-10'], scope: 'general', basis: 'published' },
      { speciesIds: ['pike'], waters: INLAND, period: ['02-01', '04-30'], scope: 'general', basis: 'published' },
      { speciesIds: ['pollack'], waters: SEA, period: ['01-01', '04-30'], scope: 'general', basis: 'published' },
      // North of 48°N only.
      { ...SEA_BASS_RELEASE, scope: 'regional' },
    ],
  },
  'england-wales': {
    territoryIds: ['Q21', 'Q25'],
    authorities: { freshwater: ['gov.uk/freshwater-rod-fishing-rules'], marine: ['gov.uk'] },
    closedSeasons: [
      { speciesIds: COARSE_FISH, waters: RIVER, period: ['03-15', '06-15'], scope: 'general', basis: 'published' },
      { speciesIds: ['brown-trout'], waters: RIVER, period: ['10-01', '03-20'], scope: 'general', basis: 'model-estimated' },
      { speciesIds: ['salmon', 'sea-trout'], waters: RIVER, period: ['11-01', '01-31'], scope: 'general', basis: 'model-estimated' },
      { ...EEL_BAN, scope: 'release-only' },
      { ...SEA_BASS_RELEASE, basis: 'model-estimated' },
    ],
  },
  scotland: {
    territoryIds: ['Q22'],
    authorities: { freshwater: ['gov.scot'], marine: ['gov.scot'] },
    closedSeasons: [
      { speciesIds: ['brown-trout'], waters: INLAND, period: ['10-07', '03-14'], scope: 'general', basis: 'published' },
      { speciesIds: ['salmon', 'sea-trout'], waters: WATER_KINDS, period: ['11-01', '01-31'], scope: 'general', basis: 'model-estimated' },
      EEL_BAN,
      { ...SEA_BASS_RELEASE, basis: 'model-estimated' },
    ],
  },
  ie: {
    // The Republic and Northern Ireland, whose permit text names the difference.
    territoryIds: ['Q27', 'Q26'],
    authorities: { freshwater: ['fishinginireland.info'], marine: ['fishinginireland.info'] },
    closedSeasons: [
      { speciesIds: ['salmon', 'sea-trout'], waters: WATER_KINDS, period: ['10-01', '01-31'], scope: 'general', basis: 'model-estimated' },
      { speciesIds: ['brown-trout'], waters: INLAND, period: ['10-01', '02-14'], scope: 'general', basis: 'model-estimated' },
      EEL_BAN,
      SEA_BASS_RELEASE,
    ],
  },
  us: {
    // The fifty states.
    territoryIds: ['Q35657'],
    // Inland rules are set by state agencies, which have no common site.
    authorities: { freshwater: [], marine: ['fisheries.noaa.gov'] },
    closedSeasons: [],
  },
  ca: {
    territoryIds: ['Q16'],
    authorities: { freshwater: ['dfo-mpo.gc.ca'], marine: ['dfo-mpo.gc.ca'] },
    closedSeasons: [],
  },
};
