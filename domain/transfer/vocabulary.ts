// The words that catch logs use, in the app's seven languages. Translations are model-labelled.
// They are not in locales/, because an import reads every language whichever one is in use.
import type { Names } from '@/types/language';
import type { ColumnField } from '@/types/transfer';
import type { WaterKind } from '@/types/water';
import { foldText } from '@/utils/foldText';
import { keysOf } from '@/utils/keysOf';

type Translations = [string, string, string, string, string, string, string];

function createNames(...[en, sv, nl, de, fr, da, nb]: Translations): Names {
  return { en, sv, nl, de, fr, da, nb };
}

/** The headings of an exported CSV file, in column order. */
// prettier-ignore
export const HEADINGS = {
  recordType: createNames('Record', 'Post', 'Record', 'Eintrag', 'Entrée', 'Post', 'Oppføring'),
  date: createNames('Date', 'Datum', 'Datum', 'Datum', 'Date', 'Dato', 'Dato'),
  time: createNames('Time', 'Tid', 'Tijd', 'Uhrzeit', 'Heure', 'Tid', 'Tid'),
  species: createNames('Species', 'Art', 'Soort', 'Fischart', 'Espèce', 'Art', 'Art'),
  count: createNames('Count', 'Antal', 'Aantal', 'Anzahl', 'Nombre', 'Antal', 'Antall'),
  length: createNames('Length', 'Längd', 'Lengte', 'Länge', 'Longueur', 'Længde', 'Lengde'),
  weight: createNames('Weight', 'Vikt', 'Gewicht', 'Gewicht', 'Poids', 'Vægt', 'Vekt'),
  lure: createNames('Lure', 'Bete', 'Kunstaas', 'Köder', 'Leurre', 'Agn', 'Agn'),
  lureType: createNames('Lure type', 'Betestyp', 'Type kunstaas', 'Ködertyp', 'Type de leurre', 'Agntype', 'Agntype'),
  retrieve: createNames('Retrieve', 'Hemtagning', 'Binnenvissen', 'Köderführung', 'Animation', 'Indspinning', 'Innsveiving'),
  depth: createNames('Depth', 'Djup', 'Diepte', 'Tiefe', 'Profondeur', 'Dybde', 'Dybde'),
  fate: createNames('Outcome', 'Utfall', 'Afloop', 'Verbleib', 'Devenir', 'Udfald', 'Utfall'),
  spot: createNames('Spot', 'Plats', 'Stek', 'Angelplatz', 'Lieu', 'Plads', 'Plass'),
  water: createNames('Water type', 'Vattentyp', 'Watertype', 'Gewässertyp', "Type d'eau", 'Vandtype', 'Vanntype'),
  latitude: createNames('Latitude', 'Latitud', 'Breedtegraad', 'Breitengrad', 'Latitude', 'Breddegrad', 'Breddegrad'),
  longitude: createNames('Longitude', 'Longitud', 'Lengtegraad', 'Längengrad', 'Longitude', 'Længdegrad', 'Lengdegrad'),
  notes: createNames('Notes', 'Anteckningar', 'Notities', 'Notizen', 'Notes', 'Noter', 'Notater'),
  endDate: createNames('End date', 'Slutdatum', 'Einddatum', 'Enddatum', 'Date de fin', 'Slutdato', 'Sluttdato'),
  endTime: createNames('End time', 'Sluttid', 'Eindtijd', 'Endzeit', 'Heure de fin', 'Sluttid', 'Sluttid'),
  timeZone: createNames('Time zone', 'Tidszon', 'Tijdzone', 'Zeitzone', 'Fuseau horaire', 'Tidszone', 'Tidssone'),
  scientificName: createNames('Scientific name', 'Vetenskapligt namn', 'Wetenschappelijke naam', 'Wissenschaftlicher Name', 'Nom scientifique', 'Videnskabeligt navn', 'Vitenskapelig navn'),
} satisfies Partial<Record<ColumnField, Names>>;

/** The last columns of an exported CSV file, which are the same in every language. */
export const ID_HEADINGS = {
  recordId: 'Evenrise ID',
  tripId: 'Evenrise trip ID',
  spotId: 'Evenrise spot ID',
} satisfies Partial<Record<ColumnField, string>>;

const HEADING_ALIASES = {
  date: 'start date, date time, date and time, timestamp, caught at, when, startdatum, startdato, begindatum, date de début, fångstdatum, fangstdato, vangstdatum, fangdatum, fangtag, datum tid, datum tijd, datum uhrzeit, date heure, dato tid',
  time: 'hour, kl, klockan, klockslag, tidpunkt, tijdstip, uur, zeit, fangzeit, zeitpunkt, horaire, klokken, klokkeslæt, klokkeslett, tidspunkt',
  startTime:
    'start, start time, started, from, time in, starttid, från, starttijd, begintijd, begin, van, startzeit, beginn, von, début, heure de début, fra',
  endTime:
    'end, ended, finish, finish time, stop, stop time, to, until, time out, slut, till, eind, einde, tot, ende, bis, fin, slutt, til',
  timeZone: 'tz',
  day: 'day, dag, tag, jour',
  month: 'month, månad, maand, monat, mois, måned',
  year: 'year, år, jaar, jahr, année',
  species:
    'fish, catch, catches, fish type, fish name, fish caught, common name, fisk, fiskart, fiskeart, fångst, fangst, vis, vissoort, vangst, fisch, fang, spezies, poisson, prise, prises, espèces',
  scientificName:
    'latin, latin name, latinskt namn, latijnse naam, lateinischer name, nom latin, latinsk navn',
  tally: 'catches per species',
  count:
    'quantity, qty, number, amount, no of fish, no caught, st, stk, stück, stückzahl, menge, stuks, quantité, qté, nb',
  length:
    'len, size, tl, fork length, storlek, maat, grootte, laenge, größe, groesse, fischlänge, taille, størrelse',
  weight: 'wt, wgt, mass, fanggewicht, masse',
  depth:
    'water depth, vattendjup, fiskedjup, waterdiepte, wassertiefe, fangtiefe, vanddybde, vanndybde, dyp',
  lure: 'bait, baits, lures, fly, lure bait, bait lure, hookbait, drag, fluga, aas, koeder, fliege, appât, esche, mouche, flue, sluk',
  retrieve: 'führung, récupération',
  spot: 'place, location, venue, site, swim, peg, mark, water, waterbody, body of water, bodies of water, lake, river, pond, lake pond, fiskeplats, fångstplats, vatten, fiskevatten, sjö, locatie, plaats, plek, viswater, ort, fangort, platz, stelle, angelstelle, gewässer, gewaesser, endroit, poste, plan d eau, rivière, lac, sted, fiskeplads, fiskeplass, fangststed, lokalitet, vand, vann, elv',
  latitude: 'lat, breite',
  longitude: 'lon, lng, long',
  position:
    'position, gps, coordinates, coords, lat lon, lat long, lat lng, koordinater, positie, coördinaten, koordinaten, coordonnées, posisjon',
  kept: 'kept, killed, harvested, retained, behållen, avlivad, upptagen, meegenomen, entnommen, entnahme, behalten, gardé, conservé, prélevé, hjemtaget, aflivet, beholdt, avlivet',
  released:
    'released, release, returned, catch and release, catch release, c r, återutsatt, teruggezet, zurückgesetzt, relâché, remis à l eau, no kill, genudsat, gjenutsatt',
  fate: 'fate, disposition, kept released, kept or released',
  notes:
    'note, comment, comments, remarks, description, anteckning, kommentar, kommentarer, övrigt, notitie, opmerking, opmerkingen, notiz, bemerkung, bemerkungen, remarque, remarques, commentaire, commentaires, observations, bemærkninger, notat, merknad, merknader',
  ignore:
    'id, uuid, guid, no, nr, index, row, week, weekday, vecka, veckodag, woche, wochentag, semaine, uge, uke',
} satisfies Partial<Record<ColumnField, string>>;

// prettier-ignore
export const RECORD_TYPE_NAMES = {
  catch: createNames('Catch', 'Fångst', 'Vangst', 'Fang', 'Prise', 'Fangst', 'Fangst'),
  trip: createNames('Trip', 'Tur', 'Vistrip', 'Angeltour', 'Sortie', 'Tur', 'Tur'),
  spot: HEADINGS.spot,
};

// prettier-ignore
export const FATE_NAMES = {
  kept: createNames('Kept', 'Behållen', 'Meegenomen', 'Entnommen', 'Gardé', 'Hjemtaget', 'Beholdt'),
  released: createNames('Released', 'Återutsatt', 'Teruggezet', 'Zurückgesetzt', 'Relâché', 'Genudsat', 'Gjenutsatt'),
};

// prettier-ignore
export const WATER_NAMES: Record<WaterKind, Names> = {
  lake: createNames('Lake', 'Sjö', 'Meer', 'See', 'Lac', 'Sø', 'Innsjø'),
  river: createNames('River', 'Älv', 'Rivier', 'Fluss', 'Rivière', 'Vandløb', 'Elv'),
  coast: createNames('Coast', 'Kust', 'Kust', 'Küste', 'Côte', 'Kyst', 'Kyst'),
  'open-sea': createNames('Open sea', 'Öppet hav', 'Open zee', 'Offene See', 'Large', 'Åbent hav', 'Åpent hav'),
};

/** Text without case, accents, punctuation or spaces. */
export function createLookupKey(text: string): string {
  return foldText(text).replaceAll(' ', '');
}

/** Returns a function from a word to its key. A table value is `Names` or a comma-separated list. */
export function createLookup<Key extends string>(
  ...tables: Partial<Record<Key, Names | string>>[]
): (text: string) => Key | null {
  const keysByWord = new Map<string, Key>();
  for (const table of tables) {
    for (const key of keysOf(table)) {
      const words: Names | string = table[key] ?? '';
      for (const word of typeof words === 'string' ? words.split(',') : Object.values(words)) {
        keysByWord.set(createLookupKey(word), key);
      }
    }
  }
  return (text) => (text === '' ? null : (keysByWord.get(createLookupKey(text)) ?? null));
}

export const findField = createLookup<ColumnField>(HEADING_ALIASES, HEADINGS, ID_HEADINGS);
export const findRecordType = createLookup(RECORD_TYPE_NAMES);
export const findWater = createLookup(WATER_NAMES);
export const findFate = createLookup(FATE_NAMES, {
  kept: HEADING_ALIASES.kept,
  released: HEADING_ALIASES.released,
});

export const findBoolean = createLookup({
  yes: 'yes, y, true, 1, x, ja, j, sant, waar, wahr, oui, vrai, sand, sann',
  no: 'no, n, false, 0, nej, falskt, nee, onwaar, nein, falsch, non, faux, falsk, nei, usann',
});

/** `blank` stands for a trip without fish, and `total` labels a row of sums. */
export const findRowMarker = createLookup({
  blank:
    '0, blank, blanked, blank day, skunk, skunked, no fish, no catch, none, nothing, nil, bom, bomtur, inget, ingen, ingenting, ingen fisk, ingen fångst, niets, niks, geen, geen vis, geen vangst, geblankt, schneider, schneidertag, nichts, kein fang, kein fisch, bredouille, capot, rien, aucun, aucune prise, nul, nultur, intet, ingen fangst',
  total:
    'total, totals, grand total, subtotal, sum, average, mean, totalt, summa, snitt, medel, totaal, gemiddelde, summe, gesamt, insgesamt, durchschnitt, totaux, somme, moyenne, i alt, gennemsnit, gjennomsnitt',
});

/** Words in a heading that do not change its meaning, as in "Date caught" or "Bait type". */
export const HEADING_FILLER_WORDS = new Set(
  'fish fishing catch caught name type used total local gps of the or in i en de du d l fisk fiskar fisch fische vis vissen poisson poissons prise prises capture'.split(
    ' ',
  ),
);

/** From January to December, each with the languages' full names. */
export const MONTH_NAMES = [
  'january januari januar janvier janner',
  'february februari februar fevrier',
  'march mars maart marz maerz marts mrt mrz',
  'april avril',
  'may maj mei mai',
  'june juni juin',
  'july juli juillet',
  'august augusti augustus aout',
  'september septembre',
  'october oktober octobre',
  'november novembre',
  'december dezember decembre desember',
].map((names) => names.split(' '));
