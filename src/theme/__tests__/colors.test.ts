import { THEME_COLORS, TONES } from '../colors';

const TEXT_COLORS = [
  'onSurface',
  'onSurfaceVariant',
  'onSurfaceMuted',
  'primaryText',
  'info',
  'success',
  'warning',
  'error',
];
const COLOR_PAIRS = [
  ...['background', 'surface', 'surfaceVariant'].flatMap(background =>
    TEXT_COLORS.map(text => [text, background]),
  ),
  ...Object.values(TONES).map(tone => [tone.foreground, tone.background]),
  ['onPrimary', 'primary'],
];

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(digits => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(Object.entries(THEME_COLORS))(
  'every text colour of the %s theme has a contrast of 4.5',
  (_name, colors) => {
    const failingPairs = COLOR_PAIRS.filter(pair => {
      const luminances = pair.map(name => calculateLuminance(colors[name]) + 0.05);
      return Math.max(...luminances) / Math.min(...luminances) < 4.5;
    });
    expect(failingPairs).toEqual([]);
  },
);
