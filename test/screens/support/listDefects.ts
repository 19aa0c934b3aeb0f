import { listAxeViolations } from '../../e2e/support/listAxeViolations';
import {
  findBrokenWords,
  findClippedPlaceholders,
  findClippedText,
  findHorizontalOverflow,
  findRowsStretchedByYoga,
} from './layoutDetectors';

/** Matches the screens below the current one, and maps, whose labels pan across the edge. */
const IGNORED_SELECTOR = '[aria-hidden="true"]:has(h1), .leaflet-container';

/** Runs every detector on the current screen, and consumes the console errors in `errors`. */
export async function listDefects({ page, errors }) {
  const findingsByKind = {
    'broken word': await page.evaluate(findBrokenWords, IGNORED_SELECTOR),
    'clipped text': await page.evaluate(findClippedText, IGNORED_SELECTOR),
    'clipped placeholder': await page.evaluate(findClippedPlaceholders, IGNORED_SELECTOR),
    'horizontal overflow': await page.evaluate(findHorizontalOverflow, IGNORED_SELECTOR),
    'row stretched on a phone': await page.evaluate(findRowsStretchedByYoga, IGNORED_SELECTOR),
    'axe violation': await listAxeViolations(page),
    'console error': errors.splice(0),
  };
  return Object.entries(findingsByKind).flatMap(([kind, findings]) =>
    [...new Set(findings)].map((finding) => `${kind}: ${finding}`),
  );
}
