import { IconButton, playHaptic } from '@casita/ui';
import type { ReactNode } from 'react';
import { useLocale } from '../i18n/locale-context';
import type { ThermostatControl } from './use-thermostat-control';

interface StepButtonProps {
  control: ThermostatControl;
  direction: 1 | -1;
  size?: number;
}

export function StepButton({ control, direction, size }: StepButtonProps): ReactNode {
  const { getText } = useLocale();
  return (
    <IconButton
      icon={direction === 1 ? 'add' : 'remove'}
      accessibilityLabel={getText(direction === 1 ? 'thermostat.raise' : 'thermostat.lower')}
      size={size}
      isDisabled={!control.canStep(direction)}
      onPress={() => {
        playHaptic('selection');
        control.requestStep(direction);
      }}
    />
  );
}
