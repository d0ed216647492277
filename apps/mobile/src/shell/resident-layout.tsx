import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useCommandFeedback } from '../devices/use-command-feedback';
import { usePushNavigation } from '../notifications/use-push-navigation';
import { useAlertToast } from '../sensors/use-alert-toast';
import { useSessionState } from '../session/session-context';
import { ScreenStack } from './screen-stack';
import { SessionProviders } from './session-providers';

function ResidentStack(): ReactNode {
  useAlertToast();
  useCommandFeedback();
  usePushNavigation();
  return <ScreenStack />;
}

export function ResidentLayout(): ReactNode {
  if (useSessionState().status !== 'signed_in') return <Redirect href="/welcome" />;
  return (
    <SessionProviders>
      <ResidentStack />
    </SessionProviders>
  );
}
