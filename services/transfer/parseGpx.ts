import { Parser } from 'saxen';

import { isMissingFix, parsePosition } from '@/domain/transfer/cells/parsePosition';
import { FileRefusedError } from '@/domain/transfer/FileRefusedError';
import { IMPORT_LIMITS } from '@/domain/transfer/limits';
import type { ImportSource, Waypoint } from '@/types/transfer';
import type { ReportProgress } from '@/utils/progress';

const CHUNK_CHARS = 64 * 1024;

/** Reads the waypoints of a GPX 1.0 or 1.1 file. Route and track points are not spots. */
export async function parseGpx(
  text: string,
  reportProgress: ReportProgress,
): Promise<ImportSource> {
  const waypoints: Waypoint[] = [];
  const openElements: string[] = [];
  let hasRouteOrTrack = false;

  function appendText(content: string) {
    const waypoint = waypoints.at(-1);
    if (waypoint && openElements.join('/') === 'gpx/wpt/name') waypoint.name += content;
  }

  const parser = new Parser()
    .on('openTag', (name, getAttributes) => {
      openElements.push(name.replace(/^.*:/, ''));
      const path = openElements.join('/');
      hasRouteOrTrack ||= path === 'gpx/rte' || path === 'gpx/trk';
      if (path !== 'gpx/wpt') return;
      const { lat = '', lon = '' } = getAttributes();
      const position = parsePosition(lat.trim(), lon.trim());
      waypoints.push({ name: '', position: position && !isMissingFix(position) ? position : null });
    })
    .on('closeTag', () => openElements.pop())
    .on('text', (content, decodeEntities) => appendText(decodeEntities(content)))
    .on('cdata', appendText)
    .on('error', () => {
      throw new FileRefusedError('damaged');
    });

  for (let offset = 0; offset < text.length; offset += CHUNK_CHARS) {
    await reportProgress(offset / text.length);
    parser.write(text.slice(offset, offset + CHUNK_CHARS));
    if (waypoints.length > IMPORT_LIMITS.rowCount) throw new FileRefusedError('too-many-rows');
  }
  parser.end();

  if (openElements.length > 0) throw new FileRefusedError('damaged');
  if (waypoints.length === 0) throw new FileRefusedError(hasRouteOrTrack ? 'route-only' : 'empty');
  for (const waypoint of waypoints) waypoint.name = waypoint.name.replace(/\s+/g, ' ').trim();
  return { format: 'gpx', waypoints, hasRouteOrTrack };
}
