import { svgDocument } from '../../ink/drawing';

/** A sheet with room for any of the body plans. */
export function onPage(art: string): string {
  return svgDocument([-70, -420, 1200, 840], art);
}
