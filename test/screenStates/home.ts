import { expect } from '@playwright/test';
import { reopenPreview, tapOption } from '../support/home';
import { getControl, tap } from '../support/preview';

const RELEASE = { network: 'unconfigured' };

function scrollToText(page, text) {
  return page
    .getByText(text, { exact: true })
    .evaluate(element => element.scrollIntoView({ block: 'start' }));
}

function revealText(page, text) {
  return page.getByText(text).evaluate(element => element.scrollIntoView({ block: 'nearest' }));
}

function createCachedState(name, currentTime) {
  return {
    name,
    async open(page, t) {
      await expect(page.getByText(t('home.weather.current'))).toBeVisible();
      await reopenPreview(page, { network: 'offline', currentTime });
      await revealText(page, t('home.weather.lastUpdated', { time: '09:41' }));
    },
  };
}

async function chooseConditions(page, t) {
  await tap(page, t('home.entry.open'));
  for (const option of ['stable', 'light', 'cloudy']) {
    await tapOption(page, t(`home.entry.options.${option}.label`));
  }
}

export const HOME_STATES = [
  { name: 'home-no-endpoint', parameters: RELEASE },
  { name: 'home-twilight', parameters: { ...RELEASE, currentTime: '2026-10-17T18:35:00+02:00' } },
  { name: 'home-night', parameters: { ...RELEASE, currentTime: '2026-10-29T23:10:00+01:00' } },
  {
    name: 'home-fresh',
    parameters: { location: '47.91,11.29' },
    open: (page, t) => revealText(page, t('home.weather.current')),
  },
  createCachedState('home-cached', '2026-09-12T11:41:00+02:00'),
  createCachedState('home-stale', '2026-09-12T17:41:00+02:00'),
  {
    name: 'home-offline',
    parameters: { network: 'offline' },
    open: (page, t) => revealText(page, t('home.weather.none')),
  },
  { name: 'home-entry-sheet', parameters: RELEASE, open: chooseConditions },
  {
    name: 'home-entry-incomplete',
    parameters: RELEASE,
    async open(page, t) {
      await tap(page, t('home.entry.open'));
      await tap(page, t('home.entry.submit'));
      await expect(page.getByText(t('home.entry.missing')).first()).toBeInViewport();
    },
  },
  {
    name: 'home-entry',
    parameters: RELEASE,
    async open(page, t) {
      await chooseConditions(page, t);
      await tap(page, t('home.entry.submit'));
      await expect(getControl(page, t('home.entry.submit'))).toBeHidden();
      await revealText(page, t('home.entry.validUntil', { time: '15:41' }));
    },
  },
  ...[
    { name: 'home-location', parameters: RELEASE },
    { name: 'home-location-denied', parameters: { ...RELEASE, location: 'denied' } },
    { name: 'home-location-failed', parameters: { location: 'timeout' } },
  ].map(state => ({
    ...state,
    open: (page, t) => tap(page, t('home.location.open', { name: t('regions.capitals.BY') })),
  })),
  {
    name: 'home-no-catches',
    parameters: { ...RELEASE, scenario: 'empty' },
    open: (page, t) => scrollToText(page, t('home.catches.title')),
  },
  {
    name: 'home-closed-seasons',
    parameters: { ...RELEASE, currentTime: '2027-02-05T10:00:00+01:00' },
    open: (page, t) =>
      getControl(page, t('home.seasons.openGuide')).evaluate(element => element.scrollIntoView()),
  },
  {
    name: 'home-abroad',
    parameters: { ...RELEASE, state: 'AT' },
    open: (page, t) => scrollToText(page, t('home.seasons.titleAbroad')),
  },
];
