/** Characters of Material Design Icons. Text is cheaper to load and to paint than SVG images. */
export const GLYPHS = {
  water: '\u{F078D}', // waves
  spot: '\u{F023A}', // fish
  shop: '\u{F049A}', // shopping
  draft: '\u{F11EC}', // plus-thick
  star: '\u{F04CE}', // star
};
