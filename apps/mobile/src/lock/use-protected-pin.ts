import { SECOND_MS } from '@casita/contracts';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { showToast, useErrorToast } from '../components/toast';
import { useLocale } from '../i18n/locale-context';
import { subscribeToAppBlur, subscribeToAppState } from '../services/app-lifecycle';
import { useServices } from '../services/services-context';

const REVEAL_DURATION_MS = 30 * SECOND_MS;

export interface ProtectedPin {
  revealedPin: string | null;
  revealPin(): Promise<void>;
  hidePin(): void;
  /** Authenticates the resident, then passes the PIN to `consumePin` without showing it. */
  accessPin(consumePin: (pin: string) => unknown): Promise<void>;
}

/** Gates `readPin` behind biometrics or the passcode, and hides the PIN again. */
export function useProtectedPin(readPin: () => Promise<string | null | undefined>): ProtectedPin {
  const { getText } = useLocale();
  const { biometrics, clock } = useServices();
  const showError = useErrorToast();
  const [revealedPin, setRevealedPin] = useState<string | null>(null);
  const isFocused = useRef(false);
  const hideCount = useRef(0);

  const hidePin = useCallback(() => {
    hideCount.current += 1;
    setRevealedPin(null);
  }, []);

  useFocusEffect(
    useCallback(() => {
      isFocused.current = true;
      return () => {
        isFocused.current = false;
        hidePin();
      };
    }, [hidePin]),
  );
  useEffect(() => subscribeToAppBlur(hidePin), [hidePin]);
  useEffect(() => subscribeToAppState('background', hidePin), [hidePin]);
  useEffect(
    () => (revealedPin === null ? undefined : clock.setTimeout(hidePin, REVEAL_DURATION_MS)),
    [revealedPin, clock, hidePin],
  );

  async function accessPin(consumePin: (pin: string) => unknown): Promise<void> {
    try {
      const result = await biometrics.authenticateUser(getText('pin.prompt'));
      if (result === 'cancelled') return;
      if (result !== 'success') return showToast('error', getText(`pin.${result}`));

      // The prompt itself blurs the app, so only a later blur or background event discards the PIN.
      const hideCountAfterPrompt = hideCount.current;
      const pin = await readPin();
      if (!pin) return showToast('error', getText('pin.unavailable'));
      if (isFocused.current && hideCount.current === hideCountAfterPrompt) await consumePin(pin);
    } catch (error) {
      showError(error);
    }
  }

  return { revealedPin, hidePin, accessPin, revealPin: () => accessPin(setRevealedPin) };
}
