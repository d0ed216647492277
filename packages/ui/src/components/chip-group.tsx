import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { playHaptic } from '../haptics';
import { usePalette } from '../theme';
import { maxFontScale, radius, spacing } from '../tokens';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipGroupProps<Value extends string> {
  label: string;
  /** An option with an icon is drawn as a tile, and tiles share the row equally. */
  options: Array<{ value: Value; label: string; icon?: IconName }>;
  selectedValue: Value | null;
  onSelect(value: NoInfer<Value>): void;
  isDisabled?: boolean;
}

export function ChipGroup<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
  isDisabled,
}: ChipGroupProps<Value>): ReactNode {
  const { tones, surface, controlBorder, text } = usePalette();
  const selectedStyle = { backgroundColor: tones.accent.surface, borderColor: tones.accent.text };
  return (
    <Column gap="sm">
      <Text variant="label">{label}</Text>
      <Row gap="sm" role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => {
          const isSelected = option.value === selectedValue;
          const color = isSelected ? tones.accent.text : text;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              disabled={isDisabled}
              onPress={() => {
                if (isSelected) return;
                playHaptic('selection');
                onSelect(option.value);
              }}
              containerStyle={option.icon && styles.tileContainer}
              style={[
                styles.chip,
                option.icon && styles.tile,
                isSelected
                  ? selectedStyle
                  : { backgroundColor: surface, borderColor: controlBorder },
              ]}
            >
              {option.icon && <Icon name={option.icon} color={color} />}
              <Text
                variant="small"
                maxFontSizeMultiplier={maxFontScale.control}
                style={{ color, fontWeight: '600' }}
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  group: { flexWrap: 'wrap' },
  chip: {
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.lg,
    borderWidth: 1.5,
  },
  tileContainer: { flexGrow: 1, minWidth: 56 },
  tile: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
});
