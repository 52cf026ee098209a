import { act, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { buildCatch } from '../../../../test/support/builders';
import { COLOGNE, NO_FIX } from '../../../../test/support/catchEditor';
import {
  enterText,
  launchApp,
  pickOption,
  press,
  renderApp,
} from '../../../../test/support/renderApp';
import { createTestRuntime, listFileNames } from '../../../../test/support/testRuntime';
import { listCatches } from '../../../db/catchRepository';

const PICK_MANUALLY = 'Not sure, pick manually';
const MAINZ = { lat: 50, lon: 8.25 };
const VIENNA = { lat: 48.208, lon: 16.373 };

const createLocationSource = position => ({ getCurrentPosition: async () => position });

function createClassifier(confidences) {
  const predictions = Object.entries(confidences).map(([label, confidence]) => ({
    label,
    confidence,
  }));
  return { classify: async () => predictions };
}

async function openScanner(options = {}) {
  const services = await renderApp(options);
  await press('Scan');
  return services;
}

async function scanPhoto(options = {}) {
  const services = await openScanner(options);
  await press('Take photo');
  return services;
}

function waitForEmptyCache(files) {
  return waitFor(async () => expect(await listFileNames(files, files.cacheDirectory)).toEqual([]));
}

test('Scan, shutter, Use and Save log the fish and return to the first screen', async () => {
  const { userDatabase, files } = await scanPhoto();

  await press('Use Pike');
  await enterText('Length', '62');
  await press('Save');

  await screen.findByRole('button', { name: /^Pike, 62 cm/ });
  expect(screen.queryByText('Fish scanner', { includeHiddenElements: true })).toBeNull();
  expect(await listCatches(userDatabase, {}, { limit: 2 })).toMatchObject([
    { speciesId: 'pike', scannerConfidence: 0.82, photoFileName: expect.stringMatching(/\.jpg$/) },
  ]);
  await waitForEmptyCache(files);
});

test('"Log this catch" in the details of a candidate keeps the photo and leaves the scanner', async () => {
  const { userDatabase } = await scanPhoto();

  await press('Details: Zander');
  await press('Log this catch');
  await press('Save');

  await screen.findByRole('button', { name: /^Zander, Today/ });
  expect(await listCatches(userDatabase, {}, { limit: 2 })).toMatchObject([
    {
      speciesId: 'zander',
      scannerConfidence: 0.11,
      photoFileName: expect.stringMatching(/\.jpg$/),
    },
  ]);
});

test('a closed candidate and its closed look-alike are named, with a link to the comparison', async () => {
  await scanPhoto({
    time: '2027-03-10T09:00:00+01:00',
    classifier: createClassifier({ pike: 0.9 }),
  });

  await screen.findByText(/^Closed now in Bavaria: Pike, Zander/);
  await press('Compare with Zander');

  expect(await screen.findByRole('heading', { name: 'Compare' })).toBeOnTheScreen();
});

test('an unrestricted candidate warns of its protected look-alike', async () => {
  await scanPhoto({ classifier: createClassifier({ 'prussian-carp': 0.9 }) });

  expect(await screen.findByText('Protected in Bavaria: Crucian carp.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Compare with Crucian carp' })).toBeOnTheScreen();
});

test('a closed candidate without restricted look-alikes still links a comparison', async () => {
  await scanPhoto({
    time: '2027-05-20T09:00:00+02:00',
    settings: { homeState: 'NW' },
    location: createLocationSource(COLOGNE),
    classifier: createClassifier({ zander: 0.9 }),
  });

  expect(await screen.findByText(/^Closed now in [^:]+: Zander\.$/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Compare with Pike' })).toBeOnTheScreen();
});

test('no percentage claims certainty', async () => {
  await scanPhoto({ classifier: createClassifier({ pike: 0.999, zander: 0.001 }) });

  expect(await screen.findByText('99 %')).toBeOnTheScreen();
  expect(screen.getByText('< 1 %')).toBeOnTheScreen();
});

test('below 40 % the three guesses stay visible under the manual choice', async () => {
  await scanPhoto({ classifier: createClassifier({ pike: 0.39, zander: 0.3, perch: 0.2 }) });

  await screen.findByText(PICK_MANUALLY);

  expect(screen.getAllByRole('button', { name: /^Use / })).toHaveLength(3);
});

test('for a non-fish, the manual choice opens the picker and keeps the photo', async () => {
  const { userDatabase } = await scanPhoto({ classifier: createClassifier({ _other: 0.9 }) });

  await press(PICK_MANUALLY);
  await press('Asp', 'radio');
  await press('Save');

  await screen.findByText('Catch saved');
  expect(await listCatches(userDatabase, {}, { limit: 2 })).toMatchObject([
    { speciesId: 'asp', scannerConfidence: null, photoFileName: expect.stringMatching(/\.jpg$/) },
  ]);
});

test('an unreadable image offers the manual choice', async () => {
  await scanPhoto({ imageResizer: { resize: () => Promise.reject(new Error('not an image')) } });

  expect(await screen.findByText('The image could not be read')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: PICK_MANUALLY })).toBeOnTheScreen();
});

test('a model that fails to load can be retried with the same photo', async () => {
  const { classifier } = await openScanner();
  classifier.classify.mockRejectedValueOnce(new Error('out of memory'));
  await press('Take photo');

  await press('Try again');

  expect(await screen.findByText('82 %')).toBeOnTheScreen();
});

test('without the camera permission, the gallery still scans', async () => {
  const { device } = await renderApp();
  device.permissions.camera = 'blocked';
  await press('Scan');
  await screen.findByText('No access to the camera');

  await press('Gallery');

  expect(await screen.findByText('82 %')).toBeOnTheScreen();
});

test('cancelling the gallery stays in the viewfinder', async () => {
  const { imagePicker, classifier } = await openScanner();
  imagePicker.pickImage.mockResolvedValue(null);

  await press('Gallery');
  await waitFor(() => expect(imagePicker.pickImage).toHaveBeenCalled());

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  expect(classifier.classify).not.toHaveBeenCalled();
});

test.each(['Close', 'New photo'])('"%s" deletes the temporary images', async buttonName => {
  const { files } = await scanPhoto();
  await screen.findByText('82 %');

  await press(buttonName);

  await waitForEmptyCache(files);
});

test('leaving mid-scan deletes the images that are written afterwards', async () => {
  const { files, imageResizer } = await openScanner();
  const resize = imageResizer.resize.getMockImplementation();
  let resumeResize;
  imageResizer.resize.mockImplementationOnce(async (...parameters) => {
    await new Promise(resolve => (resumeResize = resolve));
    return resize(...parameters);
  });
  await press('Take photo');
  await screen.findByText('Identifying the fish …');

  await press('Close');
  await act(async () => resumeResize());

  await waitFor(() => expect(imageResizer.resize).toHaveBeenCalledTimes(2));
  await waitForEmptyCache(files);
});

test('a gallery image that arrives after leaving is deleted', async () => {
  const { files, imagePicker } = await openScanner();
  let resolvePick;
  imagePicker.pickImage.mockReturnValue(new Promise(resolve => (resolvePick = resolve)));
  await press('Gallery');
  await press('Close');

  await act(async () => resolvePick(files.writeTemporaryFile('jpg', new Uint8Array(9))));

  await waitForEmptyCache(files);
});

test('a failed thumbnail leaves no resized photo behind', async () => {
  const { files, imageResizer } = await openScanner();
  imageResizer.resize
    .mockImplementationOnce(imageResizer.resize.getMockImplementation())
    .mockRejectedValueOnce(new Error('disk full'));

  await press('Take photo');

  await screen.findByText('The image could not be read');
  await waitForEmptyCache(files);
});

test('a camera that failed can be started again', async () => {
  let isCameraBusy = true;
  function CameraView({ onUnavailable }) {
    useEffect(() => {
      if (isCameraBusy) {
        onUnavailable();
      }
    }, [onUnavailable]);
    return null;
  }
  await openScanner({ CameraView });
  await screen.findByRole('button', { name: 'Try again' });
  isCameraBusy = false;

  await press('Try again');

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test('a chosen state applies to the candidates and carries into their details', async () => {
  await scanPhoto({ settings: { homeState: 'AT' }, location: createLocationSource(VIENNA) });
  await screen.findByText('Choose a German state');

  await pickOption('State', 'HH');
  expect(screen.getAllByText(/^45–75\scm · Closed season/)).toHaveLength(2);
  await press('Details: Pike');

  expect(await screen.findByText('Maximum size')).toBeOnTheScreen();
});

test('a candidate shows the note of its rule', async () => {
  await scanPhoto({ classifier: createClassifier({ pike: 0.9 }) });

  expect(await screen.findByText(/^The regional districts/)).toBeOnTheScreen();
});

test('the rules are those of the state at the user’s position', async () => {
  await scanPhoto({ location: createLocationSource(COLOGNE) });

  expect(
    await screen.findByRole('button', { name: 'State: North Rhine-Westphalia' }),
  ).toBeOnTheScreen();
});

describe('during a trip in Hesse', () => {
  const catches = [buildCatch({ stateCode: 'HE', caughtAt: '2026-09-12T07:00:00.000Z' })];

  test('its rules stay at a position just across the border', async () => {
    await scanPhoto({ catches, location: createLocationSource(MAINZ) });
    await screen.findByRole('button', { name: 'State: Hesse' });

    await press('Use Pike');

    expect(await screen.findByText('Where you caught it: Hesse')).toBeOnTheScreen();
  });

  test('its rules apply without a GPS fix', async () => {
    await scanPhoto({ catches, location: NO_FIX });

    expect(await screen.findByRole('button', { name: 'State: Hesse' })).toBeOnTheScreen();
  });
});

test('without the location permission, the home state applies and no prompt appears', async () => {
  const runtime = await createTestRuntime({ location: createLocationSource(COLOGNE) });
  runtime.device.permissions.location = 'requestable';
  const { permissions } = await launchApp(runtime);
  await press('Scan');

  await press('Take photo');

  expect(await screen.findByRole('button', { name: 'State: Bavaria' })).toBeOnTheScreen();
  expect(permissions.request).not.toHaveBeenCalledWith('location');
});

test('a position abroad shows no German rule', async () => {
  await scanPhoto({ location: createLocationSource(VIENNA) });

  expect(await screen.findByText('Choose a German state')).toBeOnTheScreen();
  expect(screen.queryByText(/Closed season/)).toBeNull();
});

test('"Use" keeps the state at the user’s position', async () => {
  await scanPhoto({ location: createLocationSource(COLOGNE) });
  await screen.findByRole('button', { name: 'State: North Rhine-Westphalia' });

  await press('Use Pike');

  expect(await screen.findByText('Where you caught it: North Rhine-Westphalia')).toBeOnTheScreen();
});

test('a home state that was chosen in the details takes precedence over the GPS position', async () => {
  await scanPhoto({ location: createLocationSource(COLOGNE) });
  await screen.findAllByText(/North Rhine-Westphalia/);
  await press('Details: Pike');
  await pickOption('State', 'BY');

  await press('Log this catch');

  expect(await screen.findByRole('button', { name: 'State: Bavaria' })).toBeOnTheScreen();
});

test('"Log this catch" keeps the state that was chosen in the details', async () => {
  await scanPhoto();
  await press('Details: Pike');
  await pickOption('State', 'HH');

  await press('Log this catch');

  expect(await screen.findByText('Where you caught it: Hamburg')).toBeOnTheScreen();
});
