import { GUIDE_IDS, type GuideKind, type GuideRef } from '@/types/guideIds';
import type { Span } from '@/types/measures';
import type { Prose } from '@/types/prose';

export type ProseUnit = 'mm' | 'cm' | 'm' | 'g' | 'kg' | 'C' | 'km/h';

export type ProsePiece =
  | { type: 'text'; text: string }
  | { type: 'link'; text: string; to: GuideRef }
  | { type: 'measure'; span: Span; unit: ProseUnit };

const MARKUP = /\[([^\]]+)\]\((\w+):([\w-]+)\)|\{([\d.]+)(?:-([\d.]+))? (mm|cm|m|g|kg|C|km\/h)\}/g;

/** Gives `null` for a kind or id that the guide does not have. */
export function toGuideRef(kind: string, id: string): GuideRef | null {
  if (!Object.hasOwn(GUIDE_IDS, kind)) return null;
  const ids: readonly string[] = GUIDE_IDS[kind as GuideKind];
  return ids.includes(id) ? ({ kind, id } as GuideRef) : null;
}

/** Broken markup stays in the text as written, where the content tests find it. */
export function parseProse(prose: Prose): ProsePiece[] {
  const pieces: ProsePiece[] = [];
  let read = 0;
  const keepTextUpTo = (end: number) => {
    if (end > read) pieces.push({ type: 'text', text: prose.slice(read, end) });
  };
  for (const match of prose.matchAll(MARKUP)) {
    const [whole, text = '', kind = '', id = '', low, high = low, unit] = match;
    const to = toGuideRef(kind, id);
    if (!to && !unit) continue;
    keepTextUpTo(match.index);
    pieces.push(
      to
        ? { type: 'link', text, to }
        : { type: 'measure', span: [Number(low), Number(high)], unit: unit as ProseUnit },
    );
    read = match.index + whole.length;
  }
  keepTextUpTo(prose.length);
  return pieces;
}

/** Replaces each link in `prose` with its text. Measures keep their markup. */
export function stripLinks(prose: Prose): string {
  return prose.replace(MARKUP, (markup, linkText?: string) => linkText ?? markup);
}
