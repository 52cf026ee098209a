import { bounds, GridLayer, type Coords, type DoneCallback, type Map as LeafletMap } from 'leaflet';
import type { MapColors } from '../../src/theme/mapColors';
import { DETAIL_LEVEL, formatTileKey, OVERVIEW_LEVEL, REGION_LEVEL } from '../tileFormat';
import { drawGrid, drawLayers, TILE_SIZE_PX } from './drawTile';
import { loadTile } from './tilePack';

/** Higher ratios cost memory and drawing time without a visible gain, as tiles hold no text. */
const MAX_PIXEL_RATIO = 2;

/** Draws the vector tile pack into canvas tiles, and a grid where the pack has no tile. */
export class BaseLayer extends GridLayer {
  private readonly missingTiles = new Map<HTMLElement, Coords>();

  constructor(private colors: MapColors) {
    // Each canvas outside the view costs memory and time per frame, and is quick to draw again.
    super({
      tileSize: TILE_SIZE_PX,
      keepBuffer: 0,
      updateWhenIdle: false,
      updateWhenZooming: false,
    });
    this.on('tileunload', ({ tile }) => this.missingTiles.delete(tile));
  }

  setColors(colors: MapColors): void {
    if (colors === this.colors) return;
    this.colors = colors;
    this.redraw();
  }

  hasMissingTilesInView(map: LeafletMap): boolean {
    return [...this.missingTiles.values()].some(coords => {
      const topLeft = coords.multiplyBy(TILE_SIZE_PX);
      const tileBounds = bounds(topLeft, topLeft.add([TILE_SIZE_PX, TILE_SIZE_PX]));
      return coords.z === map.getZoom() && map.getPixelBounds().overlaps(tileBounds);
    });
  }

  protected override createTile(coords: Coords, done: DoneCallback): HTMLElement {
    const canvas = document.createElement('canvas');
    void this.paintTile(canvas, coords).then(() => done(undefined, canvas));
    return canvas;
  }

  private async paintTile(canvas: HTMLCanvasElement, coords: Coords): Promise<void> {
    const level =
      [DETAIL_LEVEL, REGION_LEVEL].find(({ zoom }) => zoom <= coords.z) ?? OVERVIEW_LEVEL;
    const scale = 2 ** (coords.z - level.zoom);
    const source = coords.divideBy(scale).floor();
    const paths = await loadTile(formatTileKey(level.zoom, source.x, source.y));
    const context = canvas.getContext('2d');
    if (!context || !canvas.isConnected) return;

    canvas.width = canvas.height = Math.round(
      TILE_SIZE_PX * Math.min(devicePixelRatio, MAX_PIXEL_RATIO),
    );
    context.scale(canvas.width / TILE_SIZE_PX, canvas.height / TILE_SIZE_PX);
    context.fillStyle = this.colors.foreignLand;
    context.fillRect(0, 0, TILE_SIZE_PX, TILE_SIZE_PX);
    if (!paths) {
      this.missingTiles.set(canvas, coords);
      drawGrid(context, this.colors);
      return;
    }
    const offset = coords.subtract(source.multiplyBy(scale)).multiplyBy(TILE_SIZE_PX);
    const unitsPerPx = level.extent / scale / TILE_SIZE_PX;
    context.translate(-offset.x, -offset.y);
    context.scale(1 / unitsPerPx, 1 / unitsPerPx);
    drawLayers(context, paths, { colors: this.colors, zoom: coords.z, unitsPerPx });
  }
}
