import type { ThermostatDevice } from '@casita/contracts';
import { Card, ChipGroup, maxFontScale, Row, spacing, Text, usePalette } from '@casita/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConnectionBanner } from '../components/connection-status';
import { Screen } from '../components/screen';
import { ScreenHeader } from '../components/screen-header';
import { DeviceStatusBadge } from '../devices/device-status-badge';
import { describeBattery } from '../devices/device-text';
import { MissingDeviceScreen } from '../devices/missing-device-screen';
import { openProblemReport, ReportProblemLink } from '../devices/report-problem-link';
import { useRouteDevice } from '../devices/use-route-device';
import { joinDetails } from '../i18n/locale';
import { useLocale } from '../i18n/locale-context';
import { useDisplayPreferences } from '../settings/use-display-preferences';
import { MODE_APPEARANCE } from './mode-appearance';
import { StepButton } from './step-button';
import { TargetDial } from './target-dial';
import { useThermostatControl } from './use-thermostat-control';

const STEP_BUTTON_SIZE = 56;

function ThermostatDetails({ thermostat }: { thermostat: ThermostatDevice }): ReactNode {
  const locale = useLocale();
  const { getText, formatPercent } = locale;
  const palette = usePalette();
  const { tempUnit } = useDisplayPreferences();
  const control = useThermostatControl(thermostat);
  const { currentC, humidityPct, supportedModes } = thermostat.state;
  const { tone } = MODE_APPEARANCE[control.mode ?? 'unknown'];
  const subtitle = joinDetails(
    currentC !== null &&
      getText('thermostat.inside', { temperature: control.currentText + tempUnit }),
    humidityPct !== null &&
      getText('thermostat.humidity', { humidity: formatPercent(humidityPct) }),
    describeBattery(locale, thermostat),
  );

  return (
    <Screen kind="detail">
      <ScreenHeader
        overline={getText('home.climate')}
        title={thermostat.name}
        subtitle={subtitle}
      />
      <ConnectionBanner />
      <Card style={styles.dialCard}>
        <TargetDial
          fraction={control.targetFraction}
          color={tone === 'accent' ? palette.brand : palette.tones[tone].text}
          accessibilityLabel={control.targetLabel}
        >
          <Text variant="small" tone="muted" maxFontSizeMultiplier={maxFontScale.tab}>
            {getText(`thermostat.captions.${control.mode ?? 'unknown'}`)}
          </Text>
          <Text variant="hero" allowFontScaling={false}>
            {control.targetText}
          </Text>
          <View style={styles.badgeSlot}>
            <DeviceStatusBadge device={thermostat} />
          </View>
        </TargetDial>
        <Row gap="section">
          <StepButton control={control} direction={-1} size={STEP_BUTTON_SIZE} />
          <StepButton control={control} direction={1} size={STEP_BUTTON_SIZE} />
        </Row>
      </Card>
      {supportedModes.length > 0 && (
        <ChipGroup
          label={getText('thermostat.mode')}
          options={supportedModes.map((mode) => ({
            value: mode,
            label: getText(`thermostat.modes.${mode}`),
            icon: MODE_APPEARANCE[mode].icon,
          }))}
          selectedValue={control.mode}
          isDisabled={!control.canControl}
          onSelect={control.requestMode}
        />
      )}
      <ReportProblemLink onPress={() => openProblemReport(thermostat.id)} />
    </Screen>
  );
}

export function ThermostatScreen(): ReactNode {
  const device = useRouteDevice();
  if (device.data?.type !== 'thermostat') return <MissingDeviceScreen resource={device} />;
  return <ThermostatDetails thermostat={device.data} />;
}

const styles = StyleSheet.create({
  dialCard: { alignItems: 'center', paddingVertical: spacing.xxl },
  badgeSlot: { minHeight: 24 },
});
