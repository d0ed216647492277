import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useSessionState } from '../session/session-context';
import { ScreenStack } from './screen-stack';
import { SessionProviders } from './session-providers';

// The sign-in forms use mutations only, so this client caches nothing.
const formQueryClient = new QueryClient({
  defaultOptions: { mutations: { gcTime: 0, networkMode: 'always' } },
});

export function PublicLayout(): ReactNode {
  if (useSessionState().status === 'signed_in') return <Redirect href="/" />;
  return (
    <SessionProviders>
      <QueryClientProvider client={formQueryClient}>
        <ScreenStack />
      </QueryClientProvider>
    </SessionProviders>
  );
}
