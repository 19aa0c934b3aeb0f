import type { Messages } from './loadMessages';

/** An i18next placeholder, a measure or a link target. A translation must keep each one. */
const MARKUP = /\{\{[^}]*\}\}|\{[^}]*\}|\]\([^)]*\)/g;
/** Frequent English words that are not words in any of the other six languages. */
const ENGLISH_WORDS = new Set(
  'the with your you when that this from which they their will there where what into'.split(' '),
);
const MIN_WORDS_IN_PROSE = 3;
const MIN_ENGLISH_WORDS = 2;

function listMarkup(text: string): string {
  return [...new Set(text.match(MARKUP))].sort().join(' ');
}

function listWords(text: string): string[] {
  return (
    text
      .replace(MARKUP, ' ')
      .toLowerCase()
      .match(/\p{L}{2,}/gu) ?? []
  );
}

function isLeftInEnglish(source: string, translation: string): boolean {
  const words = listWords(translation);
  if (translation === source) return words.length >= MIN_WORDS_IN_PROSE;
  return words.filter((word) => ENGLISH_WORDS.has(word)).length >= MIN_ENGLISH_WORDS;
}

function findProblem(source: string, translation: string | undefined): string | null {
  if (!translation?.trim()) return 'missing';
  if (listMarkup(translation) !== listMarkup(source)) {
    return `expected placeholders "${listMarkup(source)}", found "${listMarkup(translation)}"`;
  }
  if (translation.split('[').length !== translation.split(']').length) return 'unbalanced brackets';
  return isLeftInEnglish(source, translation) ? 'left in English' : null;
}

/** Returns one line for each key of `translations` that is missing, wrong or not in `english`. */
export function findProblems(english: Messages, translations: Messages): string[] {
  const problems: string[] = [];
  for (const [key, source] of english) {
    const problem = findProblem(source, translations.get(key));
    if (problem) problems.push(`${key}: ${problem}`);
  }
  for (const key of translations.keys()) {
    if (!english.has(key)) problems.push(`${key}: not an English key`);
  }
  return problems;
}
