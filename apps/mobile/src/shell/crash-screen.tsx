import { type ErrorBoundaryProps, router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useServices } from '../services/services-context';
import { NoticeScreen } from './notice-screen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { crashReporter } = useServices();
  useEffect(() => crashReporter.recordCrash(error), [crashReporter, error]);

  async function returnHome(): Promise<void> {
    await retry();
    router.replace('/');
  }
  return <NoticeScreen notice="crash" onAction={returnHome} />;
}
