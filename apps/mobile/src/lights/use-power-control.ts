import { useDeviceCommand } from '@casita/client';
import type { DeviceChange, PowerDevice } from '@casita/contracts';
import type { IconName, ToggleProps, Tone } from '@casita/ui';
import { describeLastReport } from '../devices/device-text';
import { joinDetails } from '../i18n/locale';
import { useLocale } from '../i18n/locale-context';
import { useNow } from '../services/use-now';

interface PowerValues {
  isOn: boolean | null;
  levelPct: number | null;
}

interface PowerControl {
  icon: IconName;
  tone: Tone;
  summary: string;
  levelPct: number | null;
  toggleProps: ToggleProps;
  requestLevel(levelPct: number): void;
}

function getDisplayedValues(
  device: PowerDevice,
  pendingChange: DeviceChange | undefined,
): PowerValues {
  const levelPct = device.type === 'dimmer' ? device.state.levelPct : null;
  switch (pendingChange?.action) {
    case 'set_level':
      return { isOn: pendingChange.payload.levelPct > 0, levelPct: pendingChange.payload.levelPct };
    case 'set_power':
      return { isOn: pendingChange.payload.on, levelPct: pendingChange.payload.on ? levelPct : 0 };
    default:
      return { isOn: device.state.on, levelPct };
  }
}

export function usePowerControl(device: PowerDevice): PowerControl {
  const locale = useLocale();
  const now = useNow();
  const { pendingChange, canControl, requestChange } = useDeviceCommand(device);
  const { isOn, levelPct } = getDisplayedValues(device, pendingChange);
  const isLit = device.online && isOn === true;
  const iconFamily = device.type === 'outlet' ? 'flash' : 'bulb';

  function describeState(): string {
    if (isOn === null) return locale.getText('device.noReport');
    if (!device.online) return describeLastReport(locale, device, now) ?? '';
    if (!isOn) return locale.getText('lights.off');
    return joinDetails(
      locale.getText('lights.on'),
      levelPct ? locale.formatPercent(levelPct) : null,
    );
  }

  return {
    icon: isLit ? iconFamily : `${iconFamily}-outline`,
    tone: isLit ? 'warning' : 'neutral',
    summary: describeState(),
    levelPct,
    toggleProps: {
      accessibilityLabel: device.name,
      isOn: isOn === true,
      isDisabled: !canControl,
      onChange: (on) => requestChange({ action: 'set_power', payload: { on } }),
    },
    requestLevel: (nextLevelPct) =>
      requestChange({ action: 'set_level', payload: { levelPct: nextLevelPct } }),
  };
}
