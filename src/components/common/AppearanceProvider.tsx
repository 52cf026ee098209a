import { useMemo, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import type { Language } from '../../domain/language';
import { LocaleContext } from '../../hooks/useLocale';
import { createLocale } from '../../i18n/locale';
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
  const locale = useMemo(() => createLocale(language), [language]);
  const paperTheme = useMemo(() => createPaperTheme(themeName), [themeName]);
  return (
    <LocaleContext value={locale}>
      <ThemeContext value={themeName}>
        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
          {children}
        </PaperProvider>
      </ThemeContext>
    </LocaleContext>
  );
}
