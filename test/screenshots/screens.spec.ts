import { test } from '@playwright/test';
import path from 'node:path';
import { BUILD_DIRECTORY } from '../../scripts/paths';
import { SCREEN_STATES } from '../screenStates';
import { openScreenState } from '../support/screenState';

const SIZES = [
  { size: 'regular', viewport: { width: 390, height: 844 }, fontScale: 1 },
  { size: 'small', viewport: { width: 320, height: 568 }, fontScale: 1.3 },
];

const VARIANTS = ['de', 'en'].flatMap(lang =>
  ['dark', 'light'].flatMap(theme => SIZES.map(size => ({ lang, theme, ...size }))),
);

for (const { lang, theme, size, viewport, fontScale } of VARIANTS) {
  const variantName = `${lang}-${theme}-${size}`;
  test.describe(variantName, () => {
    test.use({ viewport, deviceScaleFactor: 2 });
    for (const state of SCREEN_STATES) {
      test(state.name, async ({ page }) => {
        await openScreenState(page, state, { lang, theme, fontScale });
        await page.screenshot({
          path: path.join(BUILD_DIRECTORY, 'screenshots', variantName, `${state.name}.png`),
        });
      });
    }
  });
}
