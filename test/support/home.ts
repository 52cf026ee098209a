import { openPreview } from './preview';

/** The preview writes its database to IndexedDB shortly after each change. */
const PERSIST_DELAY_MS = 1000;

/** Restarts the preview with its data, its current URL parameters and `changedParameters`. */
export async function reopenPreview(page, changedParameters = {}) {
  const parameters = new URL(page.url()).searchParams;
  parameters.delete('scenario');
  await page.waitForTimeout(PERSIST_DELAY_MS);
  await openPreview(page, { ...Object.fromEntries(parameters), ...changedParameters });
}

/** Taps an option of the conditions sheet, whose accessible name continues with its hint. */
export async function tapOption(page, label) {
  const option = page.getByRole('radio', { name: new RegExp(`^${label},`) });
  // On a busy page the slide-in can pause, which Playwright mistakes for its end.
  await page.locator('[style*="translateY(0px)"]', { has: option }).waitFor();
  await option.click();
}
