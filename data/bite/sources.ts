import type { Source } from '@/types/species';

const cite = (citation: string, doi?: string): Source => ({
  citation,
  url: doi ? `https://doi.org/${doi}` : null,
});

/** Papers are known from their abstracts, or from the data tables that quote them. */
export const SOURCES = {
  adultOptimum: cite(
    'The aquatools compilation, citing Souchon & Tissot 2012 and others',
    '10.1051/kmae/2012008',
  ),
  thermalMetrics: cite('Hasnain et al. 2018, Can J Fish Aquat Sci', '10.1139/cjfas-2017-0278'),
  bioenergetics: cite(
    'Deslauriers et al. 2017, Fish Bioenergetics 4.0',
    '10.1080/03632415.2017.1377558',
  ),
  seaBassGrowth: cite('Vinagre et al. 2012, Estuar Coast Shelf Sci 109: 133–137'),
  turbotGrowth: cite('Arnason et al. 2009, Aquaculture'),
  soleGrowth: cite('Schram et al. 2013, PLoS ONE 8: e61357'),
  halibutGrowth: cite('Bjornsson & Tryggvadottir 1996, Aquaculture 142: 33–42'),
  codGrowth: cite('Bjornsson et al. 2007, Aquaculture'),
  warmTrout: cite('McMichael & Kaya 1991, N Am J Fish Manage 11: 190'),

  torontoTelemetry: {
    citation: 'Hlina et al., Toronto Harbour accelerometer telemetry',
    url: 'https://github.com/benjaminhlina/toronto-lmb-np-accel',
  },
  perchTelemetry: cite('Behavioural strategy of large perch, J Fish Biol 2015: 1016–1029'),
  zanderTelemetry: cite('Zander telemetry in the Elbe, Hydrobiologia', '10.1007/s10750-008-9503-0'),
  roachTelemetry: cite('Roach telemetry in a clear and a turbid lake, J Fish Biol 2004'),
  welsTelemetry: cite('Slavík et al. 2007, J Fish Biol', '10.1111/j.1095-8649.2007.01471.x'),
  codBaitSearch: cite('Løkkeborg & Fernö, Environ Biol Fishes 54: 345–353'),
  codDepth: cite('Espeland et al., Mar Ecol Prog Ser', '10.3354/meps08524'),

  muskieMoon: cite('Vinson & Angradi 2014, PLoS ONE', '10.1371/journal.pone.0098046'),
  anglerSuccess: cite('Shaw, Renik & Sass 2021, PLoS ONE', '10.1371/journal.pone.0257882'),

  lengthClasses: cite('Length classes of Gabelhouse 1984 and others, in the R package FSA'),
} satisfies Record<string, Source>;
