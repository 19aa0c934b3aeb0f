/** Letters that Unicode does not split into a base and an accent. */
const PLAIN: Record<string, string> = { ø: 'o', æ: 'ae', œ: 'oe', ß: 'ss' };

/** Text as it is compared: lower case, without accents, and with single spaces between words. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øæœß]/g, (letter) => PLAIN[letter] ?? letter)
    .replace(/[\s'’-]+/g, ' ')
    .trim();
}
