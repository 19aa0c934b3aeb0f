import { GridLayer, Util, type Coords, type DoneCallback } from 'leaflet';

import type { TileLayer } from '@/types/map';

import { browserFileStore } from '../browserFileStore';

/** Draws tiles from the browser's file store. A missing tile stays transparent. */
export class StoredTileLayer extends GridLayer {
  private readonly pathTemplate: string;

  constructor({ pathTemplate, maxNativeZoom }: Omit<TileLayer, 'tileSize'>) {
    super({ maxNativeZoom });
    this.pathTemplate = pathTemplate;
  }

  protected override createTile(coordinates: Coords, done: DoneCallback): HTMLElement {
    const tile = document.createElement('div');
    // Hides the seams between tiles at fractional zoom levels.
    tile.style.mixBlendMode = 'plus-lighter';
    browserFileStore.findUri(Util.template(this.pathTemplate, coordinates)).then((uri) => {
      if (uri) tile.style.background = `url("${uri}") center / 100% 100%`;
      done(undefined, tile);
    }, done);
    return tile;
  }
}
