import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { type ComponentProps, type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import type { Services } from '../services/services';
import { ServicesContext } from '../services/services-context';
import { SessionManagerContext } from '../session/session-context';
import { SessionManager } from '../session/session-manager';

// The splash screen stays until the stored theme is known, so a dark theme has no light flash.
void preventAutoHideAsync();

interface AppProps {
  services: Services;
  /** The route modules. The default needs Metro's `require.context`. */
  routes?: ComponentProps<typeof ExpoRoot>['context'];
}

export function App({ services, routes = require.context('../../app') }: AppProps): ReactNode {
  const [manager] = useState(() => new SessionManager(services));
  const isRestoring = useStore(manager.stateStore, ({ status }) => status === 'restoring');

  useEffect(() => manager.startManager(), [manager]);
  useEffect(() => {
    if (!isRestoring) hideSplashScreen();
  }, [isRestoring]);

  if (isRestoring) return null;
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <SessionManagerContext value={manager}>
          <ExpoRoot context={routes} />
        </SessionManagerContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
