/** Joins the phrases that are present with middle dots. */
export function dotted(...phrases: (string | false | null | undefined)[]): string {
  return phrases.filter(Boolean).join(' · ');
}
