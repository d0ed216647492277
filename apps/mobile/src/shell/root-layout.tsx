import { Slot } from 'expo-router';
import type { ReactNode } from 'react';
import { useSessionManager, useSessionState } from '../session/session-context';
import { NoticeScreen } from './notice-screen';

export function RootLayout(): ReactNode {
  const manager = useSessionManager();
  if (useSessionState().status !== 'storage_unavailable') return <Slot />;
  return (
    <NoticeScreen
      notice="storageUnavailable"
      onAction={() => manager.restoreSession()}
      onSignOut={() => manager.discardSession()}
    />
  );
}
