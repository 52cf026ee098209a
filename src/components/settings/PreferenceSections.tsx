import { REGION_CODES } from '../../domain/region';
import { useLocale } from '../../hooks/useLocale';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { ListCard, ListRow } from '../common/ListRow';
import { RegionPicker } from '../common/RegionPicker';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';

const LANGUAGE_OPTIONS = ['system', 'de', 'en'] as const;
const THEME_OPTIONS = ['system', 'dark', 'light'] as const;

export function PreferenceSections() {
  const { t } = useLocale();
  const updateSettings = useUpdateSettings();
  return (
    <>
      <Section title={t('settings.general')}>
        <ListCard>
          <ListRow
            icon="home-map-marker"
            title={t('settings.homeState')}
            picker={
              <RegionPicker
                label={t('settings.homeState')}
                codes={REGION_CODES}
                value={useSetting('homeState')}
                onChange={homeState => updateSettings({ homeState })}
              />
            }
          />
          <ListRow icon="ruler" title={t('settings.units')} value={t('settings.unitsValue')} />
        </ListCard>
      </Section>
      <Section title={t('settings.language')}>
        <SegmentedControl
          label={t('settings.language')}
          options={LANGUAGE_OPTIONS.map(value => ({
            value,
            label: t(`settings.languages.${value}`),
          }))}
          value={useSetting('language')}
          onChange={language => updateSettings({ language })}
        />
      </Section>
      <Section title={t('settings.theme')}>
        <SegmentedControl
          label={t('settings.theme')}
          options={THEME_OPTIONS.map(value => ({ value, label: t(`settings.themes.${value}`) }))}
          value={useSetting('theme')}
          onChange={theme => updateSettings({ theme })}
        />
      </Section>
    </>
  );
}
