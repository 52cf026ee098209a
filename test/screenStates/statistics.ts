import { getControl, openTab, tap } from '../support/preview';

async function openFromLog(page, t, buttonKey) {
  await openTab(page, t('common.tabs.log'));
  await tap(page, t(buttonKey));
}

/** `headingKey` names the section that is scrolled to the top. */
function createStatisticsState(name, parameters, headingKey) {
  return {
    name,
    parameters,
    async open(page, t) {
      await openFromLog(page, t, 'catches.openStatistics');
      await getControl(page, t('statistics.byHour'), 'heading').waitFor();
      if (headingKey) {
        await getControl(page, t(headingKey), 'heading').evaluate(heading =>
          heading.scrollIntoView(),
        );
      }
    },
  };
}

function createExportState(name, parameters, format, getExpectedText) {
  return {
    name,
    parameters,
    async open(page, t) {
      await openFromLog(page, t, 'catches.openExport');
      await tap(page, t(`exports.formats.${format}`), 'radio');
      await page.getByText(getExpectedText(t), { exact: true }).waitFor();
    },
  };
}

const EMPTY = { scenario: 'empty' };
const LARGE = { scenario: 'large' };

export const STATISTICS_STATES = [
  createStatisticsState('statistics-totals', {}),
  createStatisticsState('statistics-time', {}, 'statistics.byMonth'),
  createStatisticsState('statistics-bars', {}, 'statistics.bySpecies'),
  createStatisticsState('statistics-one-catch', { catchCount: 1 }),
  createStatisticsState('statistics-large', LARGE),
  createStatisticsState('statistics-large-time', LARGE, 'statistics.byMonth'),
  {
    name: 'statistics-empty',
    parameters: EMPTY,
    async open(page, t) {
      await openFromLog(page, t, 'catches.openStatistics');
      await page.getByText(t('statistics.empty.title')).waitFor();
    },
  },
  createExportState('export-log', {}, 'log', t => t('exports.log.contents')),
  createExportState('export-empty', EMPTY, 'log', t => t('exports.emptyLog')),
  {
    name: 'export-empty-period',
    parameters: { catchCount: 1 },
    async open(page, t) {
      await openFromLog(page, t, 'catches.openExport');
      await tap(page, '2025', 'checkbox');
      await page.getByText(t('exports.emptyRange')).waitFor();
    },
  },
  createExportState('export-too-many', LARGE, 'log', t => t('exports.tooMany')),
  createExportState('export-report', {}, 'report', t => t('exports.report.contents')),
  createExportState('export-nil-return', EMPTY, 'report', t => t('exports.report.nil')),
  createExportState('export-csv', {}, 'csv', t => t('exports.csv.contents')),
  {
    name: 'export-failed',
    parameters: { sharing: 'failing' },
    async open(page, t) {
      await openFromLog(page, t, 'catches.openExport');
      await tap(page, t('exports.log.share'));
      await page.getByText(t('exports.failed')).waitFor();
    },
  },
  {
    name: 'export-dates',
    async open(page, t) {
      await openFromLog(page, t, 'catches.openExport');
      await tap(page, t('exports.customRange'));
    },
  },
];
