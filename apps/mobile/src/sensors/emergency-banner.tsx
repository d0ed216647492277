import { useUnit } from '@casita/client';
import { Column, fixedColors, Icon, radius, spacing, Text } from '@casita/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ContactButton } from '../components/system-buttons';
import { useLocale } from '../i18n/locale-context';

const EMERGENCY_NUMBER = '911';

export function EmergencyBanner({ title, advice }: { title: string; advice: string }): ReactNode {
  const { getText } = useLocale();
  const unit = useUnit().data;
  return (
    <Column gap="md" style={styles.banner}>
      <Icon name="warning" size={36} color={fixedColors.white} />
      <Text variant="title" role="heading" style={styles.text}>
        {title}
      </Text>
      <Text style={styles.text}>{advice}</Text>
      <ContactButton
        channel="phone"
        address={EMERGENCY_NUMBER}
        label={getText('alert.call', { name: EMERGENCY_NUMBER })}
        variant="inverse"
      />
      {unit && (
        <ContactButton
          channel="phone"
          address={unit.propertyContact.emergencyPhone}
          label={getText('alert.callProperty', { name: unit.propertyName })}
          variant="inverseOutlined"
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: {
    padding: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: fixedColors.emergency,
  },
  text: { color: fixedColors.white },
});
