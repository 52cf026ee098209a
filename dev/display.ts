import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import { Dimensions } from 'react-native';

const TEXT_FONT_URLS = import.meta.glob<string>('../assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

const PHONE_SIZE = { width: 390, height: 844 };
const MAX_PHONE_WIDTH = 500;

export async function loadFonts(): Promise<void> {
  const fontFaces = [
    new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`),
    ...Object.entries(TEXT_FONT_URLS).map(
      ([filePath, url]) => new FontFace(filePath.replace(/.*\/|\.ttf$/g, ''), `url(${url})`),
    ),
  ];
  for (const fontFace of await Promise.all(fontFaces.map(face => face.load()))) {
    document.fonts.add(fontFace);
  }
}

/** In a desktop window, shows the app at phone size and reports that size as the viewport. */
export function applyPhoneFrame(): void {
  if (window.innerWidth <= MAX_PHONE_WIDTH) {
    return;
  }
  const size = { ...PHONE_SIZE, height: Math.min(PHONE_SIZE.height, window.innerHeight - 32) };
  const viewport = window.visualViewport;
  document.body.classList.add('phone-frame');
  Object.assign(document.body.style, { width: `${size.width}px`, height: `${size.height}px` });
  Object.defineProperties(viewport, {
    width: { value: size.width },
    height: { value: size.height },
  });
  viewport?.dispatchEvent(new Event('resize'));
}

/** Stands in for the phone's text size setting by scaling every style sheet's font sizes. */
export function applyFontScale(fontScale: number): void {
  Object.assign(Dimensions.get('window'), { fontScale });
  const rules = [...document.styleSheets].flatMap(sheet => [...sheet.cssRules]);
  for (const { style } of rules.filter(rule => rule instanceof CSSStyleRule)) {
    for (const property of ['fontSize', 'lineHeight'] as const) {
      if (style[property].endsWith('px')) {
        style[property] = `${parseFloat(style[property]) * fontScale}px`;
      }
    }
  }
}
