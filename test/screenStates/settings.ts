import { getControl, tap } from '../support/preview';

function createSettingsState(name, buttonKey) {
  return {
    name,
    async open(page, t) {
      await tap(page, t('settings.title'));
      await tap(page, t(buttonKey));
    },
  };
}

export const SETTINGS_STATES = [
  { name: 'onboarding-region', parameters: { scenario: 'firstLaunch' } },
  {
    name: 'onboarding-notices',
    parameters: { scenario: 'firstLaunch' },
    open: (page, t) => tap(page, t('regions.names.BY')),
  },
  { name: 'startup-failure', parameters: { scenario: 'empty', database: 'corrupt' } },
  {
    name: 'crash',
    parameters: { database: 'unknownSpecies' },
    open: (page, t) => page.getByText(t('common.crash.title')).waitFor(),
  },
  { name: 'settings', open: (page, t) => tap(page, t('settings.title')) },
  {
    name: 'settings-data',
    async open(page, t) {
      await tap(page, t('settings.title'));
      await getControl(page, t('settings.usage.title'), 'switch').evaluate(element =>
        element.scrollIntoView({ block: 'center' }),
      );
    },
  },
  createSettingsState('settings-notices', 'settings.notices.title'),
  createSettingsState('settings-privacy', 'settings.privacy.title'),
  createSettingsState('settings-licences', 'settings.licences.title'),
  createSettingsState('settings-delete', 'settings.deleteAll.action'),
];
