/**
 * Guide text with two kinds of markup:
 * - a link, `[shads](lure:paddle-tail-shad)`, to any kind of entry in `GuideIds`;
 * - a measure in metric, `{30 cm}` or `{2-4 m}`, shown in the angler's units. The units are
 *   mm, cm, m, g, kg, C and km/h.
 */
export type Prose = string;
