export const INK = '#16263A';
export const PAPER = '#F4EFE2';

/**
 * A whole SVG document with a transparent ground and room to spare in its viewBox: the renderer
 * trims it, then centres it on the paper.
 */
export type Drawing = () => string;

export function svgDocument(viewBox: readonly [number, number, number, number], body: string) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox.join(' ')}" fill="none" stroke-linejoin="round" stroke-linecap="round">${body}</svg>`;
}
