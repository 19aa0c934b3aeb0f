import type { TermId } from './guideIds';
import type { Names } from './language';

/** A word in the glossary. Its definition is guide prose. */
export interface Term {
  id: TermId;
  names: Names;
  topic: 'fish' | 'insects' | 'water' | 'line' | 'rod-and-reel' | 'end-tackle' | 'technique';
}
