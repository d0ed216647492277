import type { ThermostatDevice } from '@casita/contracts';
import { Row, Text } from '@casita/ui';
import type { ReactNode } from 'react';
import { joinDetails } from '../i18n/locale';
import { useLocale } from '../i18n/locale-context';
import { MODE_APPEARANCE } from '../thermostat/mode-appearance';
import { StepButton } from '../thermostat/step-button';
import { useThermostatControl } from '../thermostat/use-thermostat-control';
import { QuickActionCard } from './quick-action-card';

export function ThermostatCard({ thermostat }: { thermostat: ThermostatDevice }): ReactNode {
  const { getText } = useLocale();
  const control = useThermostatControl(thermostat);
  return (
    <QuickActionCard
      device={thermostat}
      {...MODE_APPEARANCE[control.mode ?? 'unknown']}
      action={
        <Row gap="xs">
          <StepButton control={control} direction={-1} />
          <Text
            variant="heading"
            aria-label={control.targetLabel}
            isCentered
            style={{ minWidth: 52 }}
          >
            {control.targetText}
          </Text>
          <StepButton control={control} direction={1} />
        </Row>
      }
    >
      <Text variant="title">{control.currentText}</Text>
      <Text variant="caption" tone="muted">
        {joinDetails(thermostat.name, control.mode && getText(`thermostat.modes.${control.mode}`))}
      </Text>
    </QuickActionCard>
  );
}
