import { Button, Column, IconCircle, maxFontScale, Row, Text } from '@casita/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../i18n/locale-context';
import type { ProtectedPin } from './use-protected-pin';

const MASKED_PIN = '••••••';

export function PinRow({
  label,
  protectedPin,
}: {
  label: string;
  protectedPin: ProtectedPin;
}): ReactNode {
  const { getText } = useLocale();
  const { revealedPin, revealPin, hidePin } = protectedPin;
  const buttonLabel = getText(revealedPin ? 'pin.hide' : 'pin.reveal');
  return (
    <Row style={styles.row}>
      <IconCircle name="keypad" tone="accent" />
      <Column style={styles.value}>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <Text
          variant="heading"
          maxFontSizeMultiplier={maxFontScale.control}
          // Spaces make a screen reader speak digits rather than one large number.
          aria-label={revealedPin ? [...revealedPin].join(' ') : getText('pin.hidden')}
          style={styles.digits}
        >
          {revealedPin ?? MASKED_PIN}
        </Text>
      </Column>
      <Button
        label={buttonLabel}
        accessibilityLabel={`${buttonLabel}: ${label}`}
        icon={revealedPin ? 'eye-off-outline' : 'finger-print'}
        variant="outlined"
        isCompact
        onPress={revealedPin ? hidePin : revealPin}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  value: { flexGrow: 1 },
  digits: { letterSpacing: 2, fontVariant: ['tabular-nums'] },
});
