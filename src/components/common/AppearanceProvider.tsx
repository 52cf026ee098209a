import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import type { Language } from '../../domain/language';
import { createI18n } from '../../i18n/createI18n';
import type { ThemeName } from '../../theme/colors';
import { createPaperTheme } from '../../theme/libraryThemes';
import { ThemeContext } from '../../theme/themeContext';
import { renderIcon } from './Icon';

const PAPER_SETTINGS = { icon: renderIcon };

interface AppearanceProviderProps {
  themeName: ThemeName;
  language: Language;
  children: ReactNode;
}

export function AppearanceProvider({ themeName, language, children }: AppearanceProviderProps) {
  const i18n = useMemo(() => createI18n(language), [language]);
  const paperTheme = useMemo(() => createPaperTheme(themeName), [themeName]);
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={themeName}>
        <StatusBar barStyle={themeName === 'dark' ? 'light-content' : 'dark-content'} />
        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
          {children}
        </PaperProvider>
      </ThemeContext>
    </I18nextProvider>
  );
}
