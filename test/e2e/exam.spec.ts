import { expect, test } from '@playwright/test';
import { buildCatalogText, createCatalogFile } from '../support/examCatalog';
import { chooseFile, getControl, openPreview, openTab, tap } from '../support/preview';

test.beforeEach(async ({ page }) => {
  await openPreview(page, { scenario: 'empty' });
  await openTab(page, 'Exam');
});

test('a simulation on an imported catalog fails on one area despite its total', async ({
  page,
}) => {
  await tap(page, 'Import question catalog');
  await chooseFile(page, 'Choose file', createCatalogFile(buildCatalogText()));
  await tap(page, 'Import 60 questions');
  await tap(page, 'Simulation');
  await tap(page, 'Start simulation');

  for (let number = 1; number <= 60; number++) {
    await tap(page, number <= 7 ? 'Nein' : 'Ja', 'radio');
    await tap(page, number < 60 ? 'Next' : 'Submit');
  }
  await tap(page, 'Submit now');

  await expect(getControl(page, 'Not passed', 'heading')).toBeVisible();
  await expect(page.getByText('1 area is below its minimum.', { exact: true })).toBeVisible();
  await tap(page, 'Practise mistakes');
  await expect(getControl(page, 'Card 1 of 7', 'heading')).toBeVisible();
  await tap(page, 'Close');
  await tap(page, 'Close');
  await expect(page.getByText('Last simulation: 53 of 60, not passed')).toBeInViewport();
});

test('undo brings back the previous card', async ({ page }) => {
  await tap(page, 'Flashcards');
  await getControl(page, 'Card 1 of 10', 'heading').waitFor();
  const questionText = await page.getByRole('heading').last().textContent();
  await tap(page, 'Show answer');
  await tap(page, 'Known');

  await tap(page, 'Undo');

  await expect(getControl(page, 'Card 1 of 10', 'heading')).toBeVisible();
  await expect(page.getByRole('heading').last()).toHaveText(questionText);
});

test('the fish quiz offers 4 names and then marks the right one', async ({ page }) => {
  await tap(page, 'Fish quiz');
  await expect(page.getByRole('radio')).toHaveCount(4);

  await page.getByRole('radio').first().click();

  await expect(page.getByText('Right answer', { exact: true })).toBeVisible();
});

test('on a small screen, revealing a long explanation keeps the first option in view', async ({
  page,
}) => {
  const rows = [
    'Fachgebiet,Frage,A,B,Richtig,Erklärung',
    `1,Wer?,Aal,Wels,A,${'Darum. '.repeat(150)}`,
  ];
  await tap(page, 'Import question catalog');
  await chooseFile(page, 'Choose file', createCatalogFile(rows.join('\n')));
  await tap(page, 'Import 1 question');
  await page.setViewportSize({ width: 320, height: 568 });
  await tap(page, 'Flashcards');

  await tap(page, 'Show answer');

  await expect(getControl(page, 'Wer?', 'heading')).not.toBeInViewport();
  await expect(page.getByText('Aal', { exact: true })).toBeInViewport();
  await expect(page.getByText('Wels', { exact: true })).toBeInViewport();
});
