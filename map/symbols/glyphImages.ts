import type { MapColors } from '../../src/theme/mapColors';
import plus from './glyphs/plus.svg?raw';
import shop from './glyphs/shop.svg?raw';
import spot from './glyphs/spot.svg?raw';
import star from './glyphs/star.svg?raw';
import water from './glyphs/water.svg?raw';

function createImageUrl(svg: string, color: string): string {
  return `url("data:image/svg+xml,${encodeURIComponent(svg.replaceAll('currentColor', color))}")`;
}

/** CSS values by variable name. Masks or inline SVG would add work to every frame of a pan. */
export function createGlyphImages(colors: MapColors): Record<string, string> {
  return {
    waterGlyph: createImageUrl(water, colors.onWaterPin),
    waterClusterGlyph: createImageUrl(water, colors.onWaterCluster),
    spotGlyph: createImageUrl(spot, colors.onSpotPin),
    draftGlyph: createImageUrl(plus, colors.onSpotPin),
    shopGlyph: createImageUrl(shop, colors.onShopPin),
    starGlyph: createImageUrl(star, colors.star),
    emptyStarGlyph: createImageUrl(star, colors.emptyStar),
  };
}
