const PLAIN = /^\d*[.,]?\d+$/;
const GROUPED = /^([1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const FRACTION = /^(?:(\d+) +)?(\d+)[/⁄]([1-9]\d*)$/;

/**
 * Every number that a text can mean, whichever marks its writer uses: none if it is no number,
 * and two for "1,250", which is 1.25 or 1250.
 */
export function readingsOfNumber(text: string): number[] {
  const tidy = text
    .replace(/[¼-¾⅓-⅞]/, ' $&')
    .normalize('NFKC')
    .replaceAll('’', "'")
    .trim();
  const sign = /^[-−]/.test(tidy) ? -1 : 1;
  const figure = tidy.replace(/^[-−+] */, '');

  const fraction = FRACTION.exec(figure);
  if (fraction)
    return [sign * (Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]))];

  const readings = PLAIN.test(figure) ? [figure.replace(',', '.')] : [];
  const [, whole, , decimals = '0'] = GROUPED.exec(figure) ?? [];
  if (whole) readings.push(`${whole.replace(/\D/g, '')}.${decimals}`);
  return readings.map((reading) => sign * Number(reading));
}
