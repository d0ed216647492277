import { useResident } from '@casita/client';
import { LinkCard, Text } from '@casita/ui';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ConfirmButton } from '../components/confirm-button';
import { Screen } from '../components/screen';
import { Section } from '../components/section';
import { UnitHeader } from '../components/unit-header';
import { joinDetails } from '../i18n/locale';
import { useLocale } from '../i18n/locale-context';
import { useSession, useSessionManager } from '../session/session-context';
import { DisplaySettings } from './display-settings';
import { NotificationSettings } from './notification-settings';

export function SettingsScreen(): ReactNode {
  const { getText } = useLocale();
  const manager = useSessionManager();
  const session = useSession();
  const resident = useResident().data;
  return (
    <Screen kind="tab">
      <UnitHeader
        title={getText('tabs.settings')}
        subtitle={joinDetails(resident?.displayName, resident?.email)}
      />
      <DisplaySettings />
      <NotificationSettings />
      <Section title={getText('settings.account')}>
        <LinkCard
          icon="phone-portrait-outline"
          title={getText('phones.title')}
          onPress={() => router.push('/phones')}
        />
        <ConfirmButton
          label={getText('settings.signOut')}
          icon="log-out-outline"
          variant="outlined"
          confirmTitle={getText('settings.signOutTitle')}
          confirmMessage={getText('settings.signOutMessage')}
          confirmLabel={getText('settings.signOutAction')}
          onPress={() => manager.signOut(session)}
        />
      </Section>
      <Text variant="caption" tone="muted" isCentered>
        {getText('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
