import { displayPreferencesSchema } from '@casita/contracts';
import { Card, ChipGroup, spacing, Text } from '@casita/ui';
import type { ReactNode } from 'react';
import { useLocale } from '../i18n/locale-context';
import { useSession } from '../session/session-context';
import { useDisplayPreferences } from './use-display-preferences';

const { shape } = displayPreferencesSchema;

export function DisplaySettings(): ReactNode {
  const { getText } = useLocale();
  const { preferences } = useSession();
  const current = useDisplayPreferences();
  return (
    <Card style={{ gap: spacing.lg }}>
      <ChipGroup
        label={getText('settings.language')}
        options={shape.locale.options.map((value) => ({
          value,
          label: getText(`settings.languages.${value}`),
        }))}
        selectedValue={current.locale}
        onSelect={(locale) => preferences.changePreferences({ locale })}
      />
      <ChipGroup
        label={getText('settings.temperatureUnit')}
        options={shape.tempUnit.options.map((value) => ({ value, label: `°${value}` }))}
        selectedValue={current.tempUnit}
        onSelect={(tempUnit) => preferences.changePreferences({ tempUnit })}
      />
      <ChipGroup
        label={getText('settings.theme')}
        options={shape.theme.options.map((value) => ({
          value,
          label: getText(`settings.themes.${value}`),
        }))}
        selectedValue={current.theme}
        onSelect={(theme) => preferences.changePreferences({ theme })}
      />
      {current.theme === 'auto' && (
        <Text variant="caption" tone="muted">
          {getText('settings.autoThemeHint')}
        </Text>
      )}
    </Card>
  );
}
