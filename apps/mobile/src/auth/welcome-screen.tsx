import { Banner, Button, Column, IconCircle, Row, radius, Text } from '@casita/ui';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../components/screen';
import { useLocale } from '../i18n/locale-context';
import { useSessionState } from '../session/session-context';

const BENEFITS = [
  { icon: 'key-outline', textKey: 'welcome.door' },
  { icon: 'thermometer-outline', textKey: 'welcome.climate' },
  { icon: 'notifications-outline', textKey: 'welcome.alerts' },
] as const;

export function WelcomeScreen(): ReactNode {
  const { getText } = useLocale();
  const state = useSessionState();
  const endReason = state.status === 'signed_out' ? state.reason : undefined;
  return (
    <Screen kind="standalone">
      {endReason && (
        <Banner
          tone="info"
          icon="information-circle-outline"
          message={getText(`welcome.signedOut.${endReason}`)}
        />
      )}
      <Column gap="lg" style={styles.introduction}>
        <Image source={require('../../assets/icon.png')} alt="" style={styles.logo} />
        <Column gap="xs">
          <Text variant="display" role="heading">
            {getText('common.appName')}
          </Text>
          <Text tone="muted">{getText('welcome.tagline')}</Text>
        </Column>
        <Column gap="sm">
          {BENEFITS.map(({ icon, textKey }) => (
            <Row key={textKey}>
              <IconCircle name={icon} tone="accent" />
              <Text style={styles.benefit}>{getText(textKey)}</Text>
            </Row>
          ))}
        </Column>
      </Column>
      <Column gap="md">
        <Button
          label={getText('welcome.haveInvitation')}
          onPress={() => router.push('/invitation')}
        />
        <Button
          label={getText('signIn.submit')}
          variant="outlined"
          onPress={() => router.push('/sign-in')}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center' },
  logo: { width: 80, height: 80, borderRadius: radius.card },
  benefit: { flex: 1 },
});
