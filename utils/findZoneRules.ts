// Zone rules come from a bundled table, because Hermes on iOS misreports offsets through Intl.
// The package's main entry would register every zone at start, so zones are added on first use.
import type { MomentZone } from 'moment-timezone';
import packedData from 'moment-timezone/data/packed/latest.json';
import moment from 'moment-timezone/moment-timezone';

/** Matches how moment-timezone compares names. */
const normalizeName = (name: string) => name.toLowerCase().replaceAll('/', '_');

/** A packed zone is "name|rules", and a packed link is "name|alias". */
const getZoneKey = (packed: string) => normalizeName(packed.slice(0, packed.indexOf('|')));
const getAliasKey = (link: string) => normalizeName(link.slice(link.indexOf('|') + 1));

const PACKED_ZONES = new Map(packedData.zones.map((zone) => [getZoneKey(zone), zone]));
const PACKED_LINKS = new Map(packedData.links.map((link) => [getAliasKey(link), link]));

/** Returns `null` if `timeZone` is not the name or alias of an IANA zone. */
export function findZoneRules(timeZone: string): MomentZone | null {
  const rules = moment.tz.zone(timeZone);
  if (rules) return rules;

  const key = normalizeName(timeZone);
  const link = PACKED_LINKS.get(key);
  const zone = PACKED_ZONES.get(link ? getZoneKey(link) : key);
  if (zone) moment.tz.add(zone);
  if (link) moment.tz.link(link);
  return moment.tz.zone(timeZone);
}
