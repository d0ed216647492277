import { ClientProvider, useUnit } from '@casita/client';
import type { PropsWithChildren, ReactNode } from 'react';
import { ResidentSessionContext, useSessionState } from '../session/session-context';
import { useDisplayPreferences } from '../settings/use-display-preferences';
import { AppearanceProvider } from '../theme/appearance-provider';

function ResidentAppearance({ children }: PropsWithChildren): ReactNode {
  const preferences = useDisplayPreferences();
  const timezone = useUnit().data?.timezone;
  return (
    <AppearanceProvider preferences={preferences} timezone={timezone}>
      {children}
    </AppearanceProvider>
  );
}

/** Provides the theme and language and, when a resident is signed in, their session. */
export function SessionProviders({ children }: PropsWithChildren): ReactNode {
  const state = useSessionState();
  if (state.status !== 'signed_in') return <AppearanceProvider>{children}</AppearanceProvider>;
  return (
    <ResidentSessionContext value={state.session}>
      <ClientProvider client={state.session.client}>
        <ResidentAppearance>{children}</ResidentAppearance>
      </ClientProvider>
    </ResidentSessionContext>
  );
}
