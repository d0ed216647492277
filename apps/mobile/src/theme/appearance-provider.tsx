import { DEFAULT_DISPLAY_PREFERENCES, type DisplayPreferences } from '@casita/contracts';
import { ColorSchemeContext, palettes } from '@casita/ui';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { ToastHost } from '../components/toast';
import { createLocale } from '../i18n/locale';
import { LocaleContext } from '../i18n/locale-context';
import { useServices } from '../services/services-context';
import { useNow } from '../services/use-now';
import { resolveColorScheme } from './color-scheme';

interface AppearanceProviderProps extends PropsWithChildren {
  preferences?: DisplayPreferences;
  /** The unit's timezone. Before sign-in, the phone's is used. */
  timezone?: string;
}

export function AppearanceProvider({
  preferences = DEFAULT_DISPLAY_PREFERENCES,
  timezone,
  children,
}: AppearanceProviderProps): ReactNode {
  const systemLanguageTag = useServices().phone.getLanguageTag();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = resolveColorScheme(preferences.theme, systemScheme, useNow(), timezone);
  const locale = useMemo(
    () => createLocale(preferences.locale, systemLanguageTag, timezone),
    [preferences.locale, systemLanguageTag, timezone],
  );

  useEffect(() => {
    void setBackgroundColorAsync(palettes[colorScheme].background);
  }, [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <LocaleContext value={locale}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        {children}
        <ToastHost />
      </LocaleContext>
    </ColorSchemeContext>
  );
}
