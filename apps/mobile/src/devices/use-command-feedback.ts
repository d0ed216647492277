import { type CommandProgress, useClient } from '@casita/client';
import { playHaptic } from '@casita/ui';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { showToast } from '../components/toast';
import type { Locale } from '../i18n/locale';
import { useLocale } from '../i18n/locale-context';

function announceProgress(
  { getText, getErrorText }: Locale,
  name: string,
  progress: CommandProgress,
): void {
  if (progress.phase !== 'failed') {
    if (progress.phase === 'set') playHaptic('success');
    AccessibilityInfo.announceForAccessibility(`${name}: ${getText(`device.${progress.phase}`)}`);
    return;
  }
  const { errorCode } = progress;
  const isDeviceFailure =
    errorCode === 'timeout' || errorCode === 'refused' || errorCode === 'jammed';
  showToast(
    'error',
    isDeviceFailure ? getText(`device.failures.${errorCode}`, { name }) : getErrorText(errorCode),
  );
}

/** Reports each command's progress by toast, haptics and screen reader, on whatever screen. */
export function useCommandFeedback(): void {
  const client = useClient();
  const locale = useLocale();
  useEffect(
    () =>
      client.commands.progressStore.subscribe((progressByDevice, previousProgress) => {
        for (const { id, name } of client.listCachedDevices()) {
          const progress = progressByDevice[id];
          if (progress && progress.phase !== previousProgress[id]?.phase)
            announceProgress(locale, name, progress);
        }
      }),
    [client, locale],
  );
}
