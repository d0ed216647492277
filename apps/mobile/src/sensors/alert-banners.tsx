import { useAlerts } from '@casita/client';
import { Column, fixedColors, Icon, Row, radius, spacing, Text, Touchable } from '@casita/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../i18n/locale';
import { useLocale } from '../i18n/locale-context';
import { useNow } from '../services/use-now';
import { describeEvent } from './sensor-status';

/** One banner for each unacknowledged hazard, so that a dismissed push hides nothing. */
export function AlertBanners(): ReactNode {
  const locale = useLocale();
  const now = useNow();
  return useAlerts().data?.map((event) => (
    <Touchable
      key={event.id}
      onPress={() => router.push(`/alert/${event.id}`)}
      style={styles.banner}
    >
      <Row>
        <Icon name="warning" size={26} color={fixedColors.white} />
        <Column isFlexible>
          <Text variant="subheading" style={styles.text}>
            {describeEvent(locale, event)}
          </Text>
          <Text variant="small" style={styles.text}>
            {joinDetails(event.deviceName, locale.formatDayAndTime(event.occurredAt, now))}
          </Text>
        </Column>
        <Icon name="chevron-forward" color={fixedColors.white} />
      </Row>
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  banner: {
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: fixedColors.emergency,
  },
  text: { color: fixedColors.white },
});
