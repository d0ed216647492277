import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, type ReactNode, use } from 'react';
import type { ResidentClient } from './resident-client';

const ClientContext = createContext<ResidentClient | null>(null);

export function ClientProvider({
  client,
  children,
}: PropsWithChildren<{ client: ResidentClient }>): ReactNode {
  return (
    <ClientContext value={client}>
      <QueryClientProvider client={client.queryClient}>{children}</QueryClientProvider>
    </ClientContext>
  );
}

export function useClient(): ResidentClient {
  const client = use(ClientContext);
  if (!client) throw new Error('useClient must be called inside ClientProvider');
  return client;
}
