import Timer from 'react-native-background-timer';
import Geolocation from 'react-native-geolocation-service';
import Share from 'react-native-share';
import { backgroundTimer } from '../backgroundTimer';
import { deviceLocale } from '../deviceLocale';
import { locationSource } from '../locationSource';
import { settingsStorage } from '../settingsStorage';
import { shareSheet } from '../shareSheet';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-background-timer', () => ({
  setInterval: jest.fn(),
  clearInterval: jest.fn(),
}));
jest.mock('react-native-geolocation-service', () => ({ getCurrentPosition: jest.fn() }));
jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'de', languageTag: 'de-AT' },
    { languageCode: 'en', languageTag: 'en-GB' },
  ],
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

describe('locationSource', () => {
  it('returns the coordinates of a fix', async () => {
    Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
      onSuccess({ coords: { latitude: 48.1, longitude: 11.6, accuracy: 5 } }),
    );
    expect(await locationSource.getCurrentPosition()).toEqual({ lat: 48.1, lon: 11.6 });
  });

  it('rejects with the code and message of a failure', async () => {
    Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
      onError({ code: 3, message: 'Location request timed out.' }),
    );
    await expect(locationSource.getCurrentPosition()).rejects.toThrow(
      'code 3: Location request timed out.',
    );
  });
});

describe('shareSheet', () => {
  it('shares an encoded file URI', async () => {
    Share.open.mockResolvedValue({ success: true, message: 'com.apple.UIKit.activity.Mail' });
    expect(await shareSheet.shareFile('/cache/Fänge 1.pdf', 'application/pdf')).toBe(true);
    expect(Share.open).toHaveBeenLastCalledWith({
      url: 'file:///cache/F%C3%A4nge%201.pdf',
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  it('returns false when the user cancels', async () => {
    Share.open.mockResolvedValue({ success: false, dismissedAction: true, message: 'CANCELED' });
    expect(await shareSheet.shareFile('/cache/log.pdf', 'application/pdf')).toBe(false);
  });
});

it('clears the background interval that it started', () => {
  Timer.setInterval.mockReturnValue(7);
  const stopInterval = backgroundTimer.startInterval(jest.fn(), 1000);
  stopInterval();
  expect(Timer.clearInterval).toHaveBeenCalledWith(7);
});

it('lists the language codes in order of preference', () => {
  expect(deviceLocale.getLanguageCodes()).toEqual(['de', 'en']);
});

it('reads the settings that it wrote', async () => {
  await settingsStorage.write('{"theme":"dark"}');
  expect(await settingsStorage.read()).toBe('{"theme":"dark"}');
});
