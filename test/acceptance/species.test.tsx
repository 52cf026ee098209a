import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';
import { MemoryFileStore } from '../../dev/standIns/memoryFileStore';
import { createSqlJsDatabaseProvider } from '../../dev/standIns/sqlJsDatabaseProvider';
import { BUILD_DIRECTORY } from '../../scripts/paths';
import { enterText, openTab, press, renderApp } from '../support/renderApp';

/** No state has this exact season, so the test writes it into a copy of the content database. */
async function openPikeWithWinterSeason(time) {
  const sqlJs = await initSqlJs();
  const content = new sqlJs.Database(readFileSync(path.join(BUILD_DIRECTORY, 'content.db')));
  content.run(`UPDATE species_rule SET closed_from = '12-15', closed_to = '01-31'
    WHERE species_id = 'pike' AND state = 'BY'`);
  const files = new MemoryFileStore();
  const databases = createSqlJsDatabaseProvider(sqlJs, files, content.export());
  await renderApp({ time, files, databases });
  await openTab('Species');
  await enterText('Find species', 'Pike');
  await press(/^Pike,/);
  await screen.findByText('Identifying features');
}

test('acceptance 4: on 10 January a season from 12-15 to 01-31 shows "Currently closed"', async () => {
  await openPikeWithWinterSeason('2027-01-10T09:00:00+01:00');

  expect(screen.getByText('Currently closed')).toBeOnTheScreen();
});

test('the badge is gone just after local midnight on 1 February', async () => {
  await openPikeWithWinterSeason('2027-02-01T00:30:00+01:00');

  expect(screen.queryByText('Currently closed')).toBeNull();
});
