import { expect, test } from '@playwright/test';
import axe from 'axe-core';
import { SCREEN_STATES } from '../screenStates';
import { openScreenState } from '../support/screenState';

for (const state of SCREEN_STATES) {
  test(`${state.name} has no serious accessibility violation`, async ({ page }) => {
    await openScreenState(page, state, { lang: 'de' });
    await page.evaluate(axe.source);

    const { violations } = await page.evaluate(() =>
      window.axe.run({ iframes: false, resultTypes: ['violations'] }),
    );

    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
    expect(seriousViolations).toEqual([]);
  });
}
