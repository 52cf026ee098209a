import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../../../test/support/renderApp';
import { en } from '../../../i18n/strings/settings';

test('the screen stays open while all data is deleted', async () => {
  const { userDatabase } = await renderApp();
  let finishTransaction;
  const delay = new Promise(resolve => (finishTransaction = resolve));
  const { runTransaction } = userDatabase;
  userDatabase.runTransaction = operation => delay.then(() => runTransaction(operation));
  await press('Settings');
  await press(en.deleteAll.action);
  await press(en.deleteAll.confirm);
  await screen.findByRole('button', { name: en.deleteAll.action, busy: true });

  await press('Back');

  expect(await screen.findByText('Please wait until it is finished.')).toBeOnTheScreen();
  finishTransaction();
  expect(await screen.findByText(en.deleteAll.done)).toBeOnTheScreen();
});
