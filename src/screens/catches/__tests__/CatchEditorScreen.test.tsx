import { act, screen, waitFor } from '@testing-library/react-native';
import { buildCatch, buildSpot } from '../../../../test/support/builders';
import {
  COLOGNE,
  NO_FIX,
  saveAndListCatches,
  waitUntilEditorCloses,
} from '../../../../test/support/catchEditor';
import { enterText, pickOption, press, renderApp } from '../../../../test/support/renderApp';
import { listFileNames } from '../../../../test/support/testRuntime';
import { HOUR_MS } from '../../../domain/localTime';
import { getPhotoDirectory } from '../../../services/photoFiles';

async function openEditorWithPike(options) {
  const app = await renderApp(options);
  await press('New catch');
  await press('Pike', 'radio');
  return app;
}

test('German number formats are stored as typed', async () => {
  const app = await openEditorWithPike();

  await enterText('Length', '45,5');
  await enterText('Weight', '1.250');

  expect(await saveAndListCatches(app)).toMatchObject([{ lengthCm: 45.5, weightG: 1250 }]);
});

test('a trailing comma stays in the field while typing', async () => {
  await openEditorWithPike();

  await enterText('Length', '7,');

  expect(screen.getByLabelText('Length')).toHaveDisplayValue('7,');
});

test('a weight in kilograms gets a message at the field', async () => {
  await openEditorWithPike();

  await enterText('Weight', '3,4');
  await press('Save');

  expect(await screen.findByText(/Enter the weight in grams/)).toBeOnTheScreen();
});

test('saving without a species asks for one', async () => {
  await renderApp();

  await press('New catch');
  await press('Save');

  expect(await screen.findByText('Choose a species.')).toBeOnTheScreen();
});

test('the species of the latest catch is offered as a tile', async () => {
  await renderApp({ catches: [buildCatch({ speciesId: 'tench' })] });

  await press('New catch');

  expect(await screen.findByRole('radio', { name: 'Tench' })).toBeOnTheScreen();
});

test('a double tap on Save during a slow write stores one catch', async () => {
  const app = await openEditorWithPike();
  const { execute } = app.userDatabase;
  const delay = new Promise(resolve => setTimeout(resolve, 500));
  app.userDatabase.execute = (...query) => delay.then(() => execute(...query));

  await press('Save');

  expect(await saveAndListCatches(app)).toHaveLength(1);
});

test('a failed write shows an error and keeps the form', async () => {
  const { userDatabase } = await openEditorWithPike();
  await enterText('Length', '61');
  jest.spyOn(userDatabase, 'execute').mockRejectedValue(new Error('SQLITE_FULL'));

  await press('Save');

  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Length')).toHaveDisplayValue('61');
});

describe('leaving', () => {
  test('a changed form asks first', async () => {
    await openEditorWithPike();

    await press('Close');

    expect(await screen.findByText('Discard your entries?')).toBeOnTheScreen();
  });

  test('an untouched form does not ask', async () => {
    await renderApp();
    await press('New catch');
    await screen.findByLabelText('Length');

    await press('Close');

    await waitUntilEditorCloses();
    expect(screen.queryByText('Discard your entries?')).toBeNull();
  });

  test('discarding a replaced photo keeps the old one and deletes the new one', async () => {
    const { files } = await renderApp({ catches: [buildCatch({ photoFileName: 'old.jpg' })] });
    await press(/^Pike, 1 Sept/);
    await press('Edit');
    await press('Pick another photo');
    await waitFor(async () =>
      expect(await listFileNames(files, files.cacheDirectory)).toHaveLength(2),
    );

    await press('Close');
    await press('Discard');

    await waitFor(async () => expect(await listFileNames(files, files.cacheDirectory)).toEqual([]));
    expect(await listFileNames(files, getPhotoDirectory(files))).toEqual([
      'old.jpg',
      'thumbnail-old.jpg',
    ]);
  });
});

describe('photo', () => {
  test('the camera adds a photo', async () => {
    const app = await openEditorWithPike();

    await press('Photo');
    await press('Take photo');
    await screen.findByLabelText('Photo of the catch');

    expect(await saveAndListCatches(app)).toMatchObject([{ photoFileName: expect.any(String) }]);
  });

  test('a blocked camera offers the system settings', async () => {
    const { device, permissions } = await openEditorWithPike();
    device.permissions.camera = 'blocked';

    await press('Photo');
    await press('Open settings');

    expect(permissions.openSettings).toHaveBeenCalled();
  });

  test('an unreadable image gets a message', async () => {
    await openEditorWithPike({
      imageResizer: { resize: () => Promise.reject(new Error('undecodable')) },
    });

    await press('Gallery');

    expect(await screen.findByText(/This picture could not be read/)).toBeOnTheScreen();
  });
});

describe('current position', () => {
  test('a fix is stored', async () => {
    const app = await openEditorWithPike();

    await press('Current position');
    await screen.findByText('48.1370, 11.5750');

    expect(await saveAndListCatches(app)).toMatchObject([{ lat: 48.137, lon: 11.575 }]);
  });

  test('saving does not wait for a fix and stores no coordinates', async () => {
    const app = await openEditorWithPike({
      location: { getCurrentPosition: () => new Promise(() => {}) },
    });

    await press('Current position');

    expect(await saveAndListCatches(app)).toMatchObject([{ lat: null, lon: null }]);
  });

  test('a denied permission is explained and stores no coordinates', async () => {
    const app = await openEditorWithPike();
    app.device.permissions.location = 'blocked';

    await press('Current position');
    await screen.findByText('No access to your location');

    expect(await saveAndListCatches(app)).toMatchObject([{ lat: null, lon: null }]);
  });
});

describe('the next fish of a trip', () => {
  const spot = buildSpot({ name: 'Elbe groyne', stateCode: 'HH' });

  function openEditorAfterCatch(caughtAt, location = NO_FIX) {
    const record = buildCatch({ spotId: spot.id, stateCode: 'HH', bait: 'Spoon', caughtAt });
    return openEditorWithPike({ spots: [spot], catches: [record], location });
  }

  test('keeps the state, but neither the spot nor the bait', async () => {
    const app = await openEditorAfterCatch('2026-09-12T07:00:00.000Z');

    const [record] = await saveAndListCatches(app);

    expect(record).toMatchObject({ stateCode: 'HH', spotId: null, lat: null, bait: null });
  });

  test('keeps the state when the spot is cleared', async () => {
    const app = await openEditorAfterCatch('2026-09-12T07:00:00.000Z');

    await press('Elbe groyne', 'checkbox');
    await press('Elbe groyne', 'checkbox');

    expect((await saveAndListCatches(app))[0]).toMatchObject({ stateCode: 'HH', spotId: null });
  });

  test('gets the state at a GPS position far from that state', async () => {
    const location = { getCurrentPosition: async () => COLOGNE };
    const app = await openEditorAfterCatch('2026-09-12T07:00:00.000Z', location);
    await screen.findByText('Where you caught it: North Rhine-Westphalia');

    expect((await saveAndListCatches(app))[0].stateCode).toBe('NW');
  });

  test('keeps the state while an expired GPS position is read again', async () => {
    const getCurrentPosition = jest.fn(async () => COLOGNE);
    const record = buildCatch({ stateCode: 'HH', caughtAt: '2026-09-12T07:00:00.000Z' });
    const app = await renderApp({ catches: [record], location: { getCurrentPosition } });
    await press('Map', 'button');
    await screen.findByRole('button', { name: 'Add here' });
    await press('Home', 'button');
    getCurrentPosition.mockImplementation(NO_FIX.getCurrentPosition);
    const readTime = Date.now;
    const timeSpy = jest.spyOn(Date, 'now').mockImplementation(() => readTime() + HOUR_MS);

    await press('New catch');
    await press('Pike', 'radio');
    const [savedRecord] = await saveAndListCatches(app);
    timeSpy.mockRestore();

    expect(savedRecord.stateCode).toBe('HH');
  });

  test('starts in the home state on the next day', async () => {
    const app = await openEditorAfterCatch('2026-09-11T16:00:00.000Z');

    expect((await saveAndListCatches(app))[0].stateCode).toBe('BY');
  });

  test('gets the last spot with one tap', async () => {
    const app = await openEditorAfterCatch('2026-09-11T16:00:00.000Z');

    await press('Elbe groyne', 'checkbox');

    expect((await saveAndListCatches(app))[0]).toMatchObject({ spotId: spot.id, stateCode: 'HH' });
  });
});

test('a new catch gets the state at the GPS position, but not the position', async () => {
  const app = await openEditorWithPike({ location: { getCurrentPosition: async () => COLOGNE } });
  await screen.findByText('Where you caught it: North Rhine-Westphalia');

  expect(await saveAndListCatches(app)).toMatchObject([{ stateCode: 'NW', lat: null, lon: null }]);
});

test('a late GPS fix does not replace the state that the user has chosen', async () => {
  let resolvePosition;
  const position = new Promise(resolve => (resolvePosition = resolve));
  const app = await openEditorWithPike({ location: { getCurrentPosition: () => position } });
  await pickOption('State', 'HH');

  await act(async () => resolvePosition(COLOGNE));

  expect(await saveAndListCatches(app)).toMatchObject([{ stateCode: 'HH' }]);
});

test('the state at the GPS position is no unsaved change', async () => {
  await renderApp({ location: { getCurrentPosition: async () => COLOGNE } });
  await press('New catch');
  await screen.findByRole('button', { name: 'State: North Rhine-Westphalia' });

  await press('Close');

  await waitUntilEditorCloses();
});
