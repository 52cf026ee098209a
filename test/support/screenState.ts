import { expect } from '@playwright/test';
import { createLocale } from '../../src/i18n/locale';
import { openPreview } from './preview';

/**
 * A screen state is `{ name, parameters?, open?(page, t, language) }`. `open` leads from the first
 * screen to the state, finds controls through `t`, and waits for something that marks the state.
 */
export async function openScreenState(page, state, { lang, ...displayParameters }) {
  await openPreview(page, { scenario: 'sample', ...state.parameters, ...displayParameters, lang });
  await state.open?.(page, createLocale(lang).t, lang);
  await expect(page.locator('[aria-busy=true]')).toHaveCount(state.isBusy ? 1 : 0);
  await page.waitForFunction(() => [...document.images].every(image => image.complete));
  // Sheets and tabs finish their transitions.
  await page.waitForTimeout(400);
}
