// Positions and translated names are model-estimated.
import type { Region, RegionId } from '@/types/region';

// prettier-ignore
export const REGIONS: { [Id in RegionId]: Region & { id: Id } } = {
  vanern: {
    id: 'vanern', jurisdictionId: 'se', water: 'lake', lat: 58.9, lon: 13.3, timeZone: 'Europe/Stockholm',
    names: { en: 'Lake Vänern', sv: 'Vänern', nl: 'Vänermeer', de: 'Vänersee', fr: 'Lac Vänern', da: 'Vänern', nb: 'Vänern' },
  },
  morrum: {
    id: 'morrum', jurisdictionId: 'se', water: 'river', lat: 56.2, lon: 14.75, timeZone: 'Europe/Stockholm',
    names: { en: 'River Mörrum', sv: 'Mörrumsån', nl: 'Mörrum', de: 'Mörrum', fr: 'Rivière Mörrum', da: 'Mörrumsåen', nb: 'Mörrumsån' },
  },
  'swedish-lapland': {
    id: 'swedish-lapland', jurisdictionId: 'se', water: 'river', lat: 67.85, lon: 20.6, timeZone: 'Europe/Stockholm',
    names: { en: 'Rivers of Swedish Lapland', sv: 'Lapplands älvar', nl: 'Rivieren van Zweeds Lapland', de: 'Flüsse Schwedisch-Lapplands', fr: 'Rivières de Laponie suédoise', da: 'Elve i svensk Lapland', nb: 'Elver i svensk Lappland' },
  },
  'stockholm-archipelago': {
    id: 'stockholm-archipelago', jurisdictionId: 'se', water: 'coast', lat: 59.4, lon: 18.8, timeZone: 'Europe/Stockholm',
    names: { en: 'Stockholm archipelago', sv: 'Stockholms skärgård', nl: 'Scherenkust van Stockholm', de: 'Stockholmer Schären', fr: 'Archipel de Stockholm', da: 'Stockholms skærgård', nb: 'Stockholms skjærgård' },
  },
  bohuslan: {
    id: 'bohuslan', jurisdictionId: 'se', water: 'coast', lat: 58.35, lon: 11.22, timeZone: 'Europe/Stockholm',
    names: { en: 'Bohuslän coast', sv: 'Bohuskusten', nl: 'Kust van Bohuslän', de: 'Küste von Bohuslän', fr: 'Côte du Bohuslän', da: 'Bohusläns kyst', nb: 'Bohuslänkysten' },
  },
  mjosa: {
    id: 'mjosa', jurisdictionId: 'no', water: 'lake', lat: 60.72, lon: 11.05, timeZone: 'Europe/Oslo',
    names: { en: 'Lake Mjøsa', sv: 'Mjøsa', nl: 'Mjøsameer', de: 'Mjøsa', fr: 'Lac Mjøsa', da: 'Mjøsa', nb: 'Mjøsa' },
  },
  gaula: {
    id: 'gaula', jurisdictionId: 'no', water: 'river', lat: 63.05, lon: 10.3, timeZone: 'Europe/Oslo',
    names: { en: 'River Gaula', sv: 'Gaula', nl: 'Gaula', de: 'Gaula', fr: 'Rivière Gaula', da: 'Gaula', nb: 'Gaula' },
  },
  oslofjord: {
    id: 'oslofjord', jurisdictionId: 'no', water: 'coast', lat: 59.68, lon: 10.6, timeZone: 'Europe/Oslo',
    names: { en: 'Oslofjord', sv: 'Oslofjorden', nl: 'Oslofjord', de: 'Oslofjord', fr: 'Fjord d’Oslo', da: 'Oslofjorden', nb: 'Oslofjorden' },
  },
  hitra: {
    id: 'hitra', jurisdictionId: 'no', water: 'coast', lat: 63.48, lon: 9.1, timeZone: 'Europe/Oslo',
    names: { en: 'Hitra and Frøya', sv: 'Hitra och Frøya', nl: 'Hitra en Frøya', de: 'Hitra und Frøya', fr: 'Hitra et Frøya', da: 'Hitra og Frøya', nb: 'Hitra og Frøya' },
  },
  lofoten: {
    id: 'lofoten', jurisdictionId: 'no', water: 'coast', lat: 68.19, lon: 14.5, timeZone: 'Europe/Oslo',
    names: { en: 'Lofoten', sv: 'Lofoten', nl: 'Lofoten', de: 'Lofoten', fr: 'Îles Lofoten', da: 'Lofoten', nb: 'Lofoten' },
  },
  'finnmark-coast': {
    id: 'finnmark-coast', jurisdictionId: 'no', water: 'coast', lat: 70.67, lon: 23.6, timeZone: 'Europe/Oslo',
    names: { en: 'Finnmark coast', sv: 'Finnmarkskusten', nl: 'Kust van Finnmark', de: 'Küste der Finnmark', fr: 'Côte du Finnmark', da: 'Finnmarks kyst', nb: 'Finnmarkskysten' },
  },
  'silkeborg-lakes': {
    id: 'silkeborg-lakes', jurisdictionId: 'dk', water: 'lake', lat: 56.12, lon: 9.68, timeZone: 'Europe/Copenhagen',
    names: { en: 'Silkeborg lakes', sv: 'Silkeborgsjöarna', nl: 'Meren van Silkeborg', de: 'Silkeborger Seen', fr: 'Lacs de Silkeborg', da: 'Silkeborgsøerne', nb: 'Silkeborgsjøene' },
  },
  skjern: {
    id: 'skjern', jurisdictionId: 'dk', water: 'river', lat: 55.93, lon: 8.55, timeZone: 'Europe/Copenhagen',
    names: { en: 'River Skjern', sv: 'Skjern Å', nl: 'Skjern Å', de: 'Skjern Au', fr: 'Rivière Skjern', da: 'Skjern Å', nb: 'Skjern Å' },
  },
  funen: {
    id: 'funen', jurisdictionId: 'dk', water: 'coast', lat: 55.45, lon: 10.72, timeZone: 'Europe/Copenhagen',
    names: { en: 'Funen coast', sv: 'Fyns kust', nl: 'Kust van Funen', de: 'Küste von Fünen', fr: 'Côte de Fionie', da: 'Fyns kyst', nb: 'Kysten av Fyn' },
  },
  oresund: {
    id: 'oresund', jurisdictionId: 'dk', water: 'coast', lat: 55.85, lon: 12.6, timeZone: 'Europe/Copenhagen',
    names: { en: 'Øresund', sv: 'Öresund', nl: 'Sont', de: 'Öresund', fr: 'Øresund', da: 'Øresund', nb: 'Øresund' },
  },
  saimaa: {
    id: 'saimaa', jurisdictionId: 'fi', water: 'lake', lat: 61.3, lon: 28.2, timeZone: 'Europe/Helsinki',
    names: { en: 'Lake Saimaa', sv: 'Saimen', nl: 'Saimaameer', de: 'Saimaa', fr: 'Lac Saimaa', da: 'Saimaa', nb: 'Saimaa' },
  },
  'archipelago-sea': {
    id: 'archipelago-sea', jurisdictionId: 'fi', water: 'coast', lat: 60.25, lon: 21.9, timeZone: 'Europe/Helsinki',
    names: { en: 'Turku archipelago', sv: 'Åbo skärgård', nl: 'Scherenkust van Turku', de: 'Schären von Turku', fr: 'Archipel de Turku', da: 'Åbo skærgård', nb: 'Åbo skjærgård' },
  },
  ijsselmeer: {
    id: 'ijsselmeer', jurisdictionId: 'nl', water: 'lake', lat: 52.8, lon: 5.35, timeZone: 'Europe/Amsterdam',
    names: { en: 'IJsselmeer', sv: 'IJsselmeer', nl: 'IJsselmeer', de: 'IJsselmeer', fr: 'IJsselmeer', da: 'IJsselmeer', nb: 'IJsselmeer' },
  },
  'frisian-lakes': {
    id: 'frisian-lakes', jurisdictionId: 'nl', water: 'lake', lat: 53.03, lon: 5.75, timeZone: 'Europe/Amsterdam',
    names: { en: 'Frisian lakes', sv: 'Frisiska sjöarna', nl: 'Friese meren', de: 'Friesische Seen', fr: 'Lacs frisons', da: 'De frisiske søer', nb: 'De frisiske innsjøene' },
  },
  'waal-and-meuse': {
    id: 'waal-and-meuse', jurisdictionId: 'nl', water: 'river', lat: 51.83, lon: 5.4, timeZone: 'Europe/Amsterdam',
    names: { en: 'Waal and Meuse', sv: 'Waal och Maas', nl: 'Waal en Maas', de: 'Waal und Maas', fr: 'Waal et Meuse', da: 'Waal og Maas', nb: 'Waal og Maas' },
  },
  zeeland: {
    id: 'zeeland', jurisdictionId: 'nl', water: 'coast', lat: 51.52, lon: 3.42, timeZone: 'Europe/Amsterdam',
    names: { en: 'Zeeland coast', sv: 'Zeelands kust', nl: 'Zeeuwse kust', de: 'Küste von Zeeland', fr: 'Côte de Zélande', da: 'Zeelands kyst', nb: 'Kysten av Zeeland' },
  },
  'holland-coast': {
    id: 'holland-coast', jurisdictionId: 'nl', water: 'coast', lat: 52.46, lon: 4.53, timeZone: 'Europe/Amsterdam',
    names: { en: 'North Holland coast', sv: 'Noord-Hollands kust', nl: 'Noord-Hollandse kust', de: 'Küste Nordhollands', fr: 'Côte de Hollande-Septentrionale', da: 'Noord-Hollands kyst', nb: 'Kysten av Noord-Holland' },
  },
  ardennes: {
    id: 'ardennes', jurisdictionId: 'be', water: 'river', lat: 50.18, lon: 5.58, timeZone: 'Europe/Brussels',
    names: { en: 'Rivers of the Ardennes', sv: 'Ardennernas floder', nl: 'Rivieren van de Ardennen', de: 'Flüsse der Ardennen', fr: 'Rivières des Ardennes', da: 'Ardennernes floder', nb: 'Elver i Ardennene' },
  },
  'belgian-coast': {
    id: 'belgian-coast', jurisdictionId: 'be', water: 'coast', lat: 51.24, lon: 2.91, timeZone: 'Europe/Brussels',
    names: { en: 'Belgian coast', sv: 'Belgiska kusten', nl: 'Belgische kust', de: 'Belgische Küste', fr: 'Côte belge', da: 'Den belgiske kyst', nb: 'Den belgiske kysten' },
  },
  'mecklenburg-lakes': {
    id: 'mecklenburg-lakes', jurisdictionId: 'de', water: 'lake', lat: 53.42, lon: 12.7, timeZone: 'Europe/Berlin',
    names: { en: 'Mecklenburg lakes', sv: 'Mecklenburgs sjöar', nl: 'Mecklenburgse meren', de: 'Mecklenburgische Seenplatte', fr: 'Lacs du Mecklembourg', da: 'Mecklenburgs søer', nb: 'Innsjøene i Mecklenburg' },
  },
  'bavarian-lakes': {
    id: 'bavarian-lakes', jurisdictionId: 'de', water: 'lake', lat: 47.88, lon: 12.45, timeZone: 'Europe/Berlin',
    names: { en: 'Bavarian lakes', sv: 'Bayerska sjöarna', nl: 'Beierse meren', de: 'Bayerische Seen', fr: 'Lacs bavarois', da: 'De bayerske søer', nb: 'De bayerske innsjøene' },
  },
  'lower-rhine': {
    id: 'lower-rhine', jurisdictionId: 'de', water: 'river', lat: 51.65, lon: 6.6, timeZone: 'Europe/Berlin',
    names: { en: 'Lower Rhine', sv: 'Nedre Rhen', nl: 'Duitse Nederrijn', de: 'Niederrhein', fr: 'Rhin inférieur', da: 'Nedre Rhin', nb: 'Nedre Rhinen' },
  },
  rugen: {
    id: 'rugen', jurisdictionId: 'de', water: 'coast', lat: 54.45, lon: 13.12, timeZone: 'Europe/Berlin',
    names: { en: 'Rügen lagoons', sv: 'Rügens laguner', nl: 'Bodden van Rügen', de: 'Rügener Bodden', fr: 'Lagunes de Rügen', da: 'Rügens laguner', nb: 'Lagunene ved Rügen' },
  },
  fehmarn: {
    id: 'fehmarn', jurisdictionId: 'de', water: 'coast', lat: 54.4, lon: 11.25, timeZone: 'Europe/Berlin',
    names: { en: 'Fehmarn', sv: 'Fehmarn', nl: 'Fehmarn', de: 'Fehmarn', fr: 'Fehmarn', da: 'Femern', nb: 'Fehmarn' },
  },
  'german-bight': {
    id: 'german-bight', jurisdictionId: 'de', water: 'coast', lat: 53.89, lon: 8.7, timeZone: 'Europe/Berlin',
    names: { en: 'German Bight', sv: 'Tyska bukten', nl: 'Duitse Bocht', de: 'Deutsche Bucht', fr: 'Baie Allemande', da: 'Tyske Bugt', nb: 'Tyskebukta' },
  },
  loire: {
    id: 'loire', jurisdictionId: 'fr', water: 'river', lat: 47.4, lon: 0.7, timeZone: 'Europe/Paris',
    names: { en: 'River Loire', sv: 'Loire', nl: 'Loire', de: 'Loire', fr: 'Loire', da: 'Loire', nb: 'Loire' },
  },
  'savoy-lakes': {
    id: 'savoy-lakes', jurisdictionId: 'fr', water: 'lake', lat: 45.73, lon: 5.87, timeZone: 'Europe/Paris',
    names: { en: 'Savoy lakes', sv: 'Savojens sjöar', nl: 'Meren van de Savoie', de: 'Savoyer Seen', fr: 'Lacs de Savoie', da: 'Savoyens søer', nb: 'Innsjøene i Savoie' },
  },
  brittany: {
    id: 'brittany', jurisdictionId: 'fr', water: 'coast', lat: 48.35, lon: -4.8, timeZone: 'Europe/Paris',
    names: { en: 'Brittany', sv: 'Bretagne', nl: 'Bretagne', de: 'Bretagne', fr: 'Bretagne', da: 'Bretagne', nb: 'Bretagne' },
  },
  arcachon: {
    id: 'arcachon', jurisdictionId: 'fr', water: 'coast', lat: 44.67, lon: -1.17, timeZone: 'Europe/Paris',
    names: { en: 'Arcachon Bay', sv: 'Arcachonbukten', nl: 'Baai van Arcachon', de: 'Bucht von Arcachon', fr: 'Bassin d’Arcachon', da: 'Arcachonbugten', nb: 'Arcachonbukta' },
  },
  'gulf-of-lion': {
    id: 'gulf-of-lion', jurisdictionId: 'fr', water: 'coast', lat: 43.38, lon: 3.7, timeZone: 'Europe/Paris',
    names: { en: 'Gulf of Lion', sv: 'Lionbukten', nl: 'Golf van Lion', de: 'Golfe du Lion', fr: 'Golfe du Lion', da: 'Lionbugten', nb: 'Lionbukta' },
  },
  'norfolk-broads': {
    id: 'norfolk-broads', jurisdictionId: 'england-wales', water: 'lake', lat: 52.73, lon: 1.58, timeZone: 'Europe/London',
    names: { en: 'Norfolk Broads', sv: 'Norfolk Broads', nl: 'Norfolk Broads', de: 'Norfolk Broads', fr: 'Norfolk Broads', da: 'Norfolk Broads', nb: 'Norfolk Broads' },
  },
  'lake-district': {
    id: 'lake-district', jurisdictionId: 'england-wales', water: 'lake', lat: 54.37, lon: -2.93, timeZone: 'Europe/London',
    names: { en: 'Lake District', sv: 'Lake District', nl: 'Lake District', de: 'Lake District', fr: 'Lake District', da: 'Lake District', nb: 'Lake District' },
  },
  trent: {
    id: 'trent', jurisdictionId: 'england-wales', water: 'river', lat: 53.05, lon: -0.88, timeZone: 'Europe/London',
    names: { en: 'River Trent', sv: 'Trent', nl: 'Trent', de: 'Trent', fr: 'Trent', da: 'Trent', nb: 'Trent' },
  },
  wye: {
    id: 'wye', jurisdictionId: 'england-wales', water: 'river', lat: 52.05, lon: -2.72, timeZone: 'Europe/London',
    names: { en: 'River Wye', sv: 'Wye', nl: 'Wye', de: 'Wye', fr: 'Wye', da: 'Wye', nb: 'Wye' },
  },
  cornwall: {
    id: 'cornwall', jurisdictionId: 'england-wales', water: 'coast', lat: 50.1, lon: -5.52, timeZone: 'Europe/London',
    names: { en: 'Cornwall', sv: 'Cornwall', nl: 'Cornwall', de: 'Cornwall', fr: 'Cornouailles', da: 'Cornwall', nb: 'Cornwall' },
  },
  'bristol-channel': {
    id: 'bristol-channel', jurisdictionId: 'england-wales', water: 'coast', lat: 51.22, lon: -4.11, timeZone: 'Europe/London',
    names: { en: 'Bristol Channel', sv: 'Bristolkanalen', nl: 'Kanaal van Bristol', de: 'Bristolkanal', fr: 'Canal de Bristol', da: 'Bristolkanalen', nb: 'Bristolkanalen' },
  },
  'yorkshire-coast': {
    id: 'yorkshire-coast', jurisdictionId: 'england-wales', water: 'coast', lat: 54.5, lon: -0.6, timeZone: 'Europe/London',
    names: { en: 'Yorkshire coast', sv: 'Yorkshires kust', nl: 'Kust van Yorkshire', de: 'Küste von Yorkshire', fr: 'Côte du Yorkshire', da: 'Yorkshires kyst', nb: 'Yorkshirekysten' },
  },
  'loch-lomond': {
    id: 'loch-lomond', jurisdictionId: 'scotland', water: 'lake', lat: 56.08, lon: -4.6, timeZone: 'Europe/London',
    names: { en: 'Loch Lomond', sv: 'Loch Lomond', nl: 'Loch Lomond', de: 'Loch Lomond', fr: 'Loch Lomond', da: 'Loch Lomond', nb: 'Loch Lomond' },
  },
  spey: {
    id: 'spey', jurisdictionId: 'scotland', water: 'river', lat: 57.45, lon: -3.3, timeZone: 'Europe/London',
    names: { en: 'River Spey', sv: 'Spey', nl: 'Spey', de: 'Spey', fr: 'Spey', da: 'Spey', nb: 'Spey' },
  },
  shetland: {
    id: 'shetland', jurisdictionId: 'scotland', water: 'coast', lat: 60.14, lon: -1.13, timeZone: 'Europe/London',
    names: { en: 'Shetland', sv: 'Shetlandsöarna', nl: 'Shetlandeilanden', de: 'Shetlandinseln', fr: 'Îles Shetland', da: 'Shetlandsøerne', nb: 'Shetland' },
  },
  corrib: {
    id: 'corrib', jurisdictionId: 'ie', water: 'lake', lat: 53.45, lon: -9.28, timeZone: 'Europe/Dublin',
    names: { en: 'Lough Corrib', sv: 'Lough Corrib', nl: 'Lough Corrib', de: 'Lough Corrib', fr: 'Lough Corrib', da: 'Lough Corrib', nb: 'Lough Corrib' },
  },
  shannon: {
    id: 'shannon', jurisdictionId: 'ie', water: 'river', lat: 53.42, lon: -7.94, timeZone: 'Europe/Dublin',
    names: { en: 'River Shannon', sv: 'Shannon', nl: 'Shannon', de: 'Shannon', fr: 'Shannon', da: 'Shannon', nb: 'Shannon' },
  },
  'cork-coast': {
    id: 'cork-coast', jurisdictionId: 'ie', water: 'coast', lat: 51.82, lon: -7.99, timeZone: 'Europe/Dublin',
    names: { en: 'Cork coast', sv: 'Corks kust', nl: 'Kust van Cork', de: 'Küste von Cork', fr: 'Côte de Cork', da: 'Corks kyst', nb: 'Kysten av Cork' },
  },
  'minnesota-lakes': {
    id: 'minnesota-lakes', jurisdictionId: 'us', water: 'lake', lat: 46.25, lon: -93.65, timeZone: 'America/Chicago',
    names: { en: 'Minnesota lakes', sv: 'Minnesotas sjöar', nl: 'Meren van Minnesota', de: 'Seen von Minnesota', fr: 'Lacs du Minnesota', da: 'Minnesotas søer', nb: 'Innsjøene i Minnesota' },
  },
  'lake-erie': {
    id: 'lake-erie', jurisdictionId: 'us', water: 'lake', lat: 41.6, lon: -82.95, timeZone: 'America/New_York',
    names: { en: 'Lake Erie', sv: 'Eriesjön', nl: 'Eriemeer', de: 'Eriesee', fr: 'Lac Érié', da: 'Eriesøen', nb: 'Eriesjøen' },
  },
  okeechobee: {
    id: 'okeechobee', jurisdictionId: 'us', water: 'lake', lat: 26.95, lon: -80.8, timeZone: 'America/New_York',
    names: { en: 'Lake Okeechobee', sv: 'Okeechobeesjön', nl: 'Okeechobeemeer', de: 'Okeechobeesee', fr: 'Lac Okeechobee', da: 'Okeechobeesøen', nb: 'Okeechobeesjøen' },
  },
  'montana-rivers': {
    id: 'montana-rivers', jurisdictionId: 'us', water: 'river', lat: 45.35, lon: -111.73, timeZone: 'America/Denver',
    names: { en: 'Montana rivers', sv: 'Montanas floder', nl: 'Rivieren van Montana', de: 'Flüsse Montanas', fr: 'Rivières du Montana', da: 'Montanas floder', nb: 'Elver i Montana' },
  },
  'cape-cod': {
    id: 'cape-cod', jurisdictionId: 'us', water: 'coast', lat: 41.51, lon: -70.67, timeZone: 'America/New_York',
    names: { en: 'Cape Cod', sv: 'Cape Cod', nl: 'Cape Cod', de: 'Cape Cod', fr: 'Cap Cod', da: 'Cape Cod', nb: 'Cape Cod' },
  },
  chesapeake: {
    id: 'chesapeake', jurisdictionId: 'us', water: 'coast', lat: 38.97, lon: -76.43, timeZone: 'America/New_York',
    names: { en: 'Chesapeake Bay', sv: 'Chesapeake Bay', nl: 'Chesapeake Bay', de: 'Chesapeake Bay', fr: 'Baie de Chesapeake', da: 'Chesapeake Bay', nb: 'Chesapeakebukta' },
  },
  'louisiana-coast': {
    id: 'louisiana-coast', jurisdictionId: 'us', water: 'coast', lat: 29.27, lon: -89.95, timeZone: 'America/Chicago',
    names: { en: 'Louisiana coast', sv: 'Louisianas kust', nl: 'Kust van Louisiana', de: 'Küste von Louisiana', fr: 'Côte de Louisiane', da: 'Louisianas kyst', nb: 'Kysten av Louisiana' },
  },
  'lake-of-the-woods': {
    id: 'lake-of-the-woods', jurisdictionId: 'ca', water: 'lake', lat: 49.55, lon: -94.5, timeZone: 'America/Winnipeg',
    names: { en: 'Lake of the Woods', sv: 'Lake of the Woods', nl: 'Lake of the Woods', de: 'Lake of the Woods', fr: 'Lac des Bois', da: 'Lake of the Woods', nb: 'Lake of the Woods' },
  },
  miramichi: {
    id: 'miramichi', jurisdictionId: 'ca', water: 'river', lat: 46.73, lon: -65.83, timeZone: 'America/Moncton',
    names: { en: 'Miramichi River', sv: 'Miramichi', nl: 'Miramichi', de: 'Miramichi', fr: 'Rivière Miramichi', da: 'Miramichi', nb: 'Miramichi' },
  },
  'nova-scotia': {
    id: 'nova-scotia', jurisdictionId: 'ca', water: 'coast', lat: 44.6, lon: -63.53, timeZone: 'America/Halifax',
    names: { en: 'Nova Scotia coast', sv: 'Nova Scotias kust', nl: 'Kust van Nova Scotia', de: 'Küste von Nova Scotia', fr: 'Côte de Nouvelle-Écosse', da: 'Nova Scotias kyst', nb: 'Kysten av Nova Scotia' },
  },
};
