import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { ResidentSession } from './resident-session';
import type { SessionManager, SessionState } from './session-manager';

export const SessionManagerContext = createContext<SessionManager | null>(null);
export const ResidentSessionContext = createContext<ResidentSession | null>(null);

export function useSessionManager(): SessionManager {
  const manager = use(SessionManagerContext);
  if (!manager) throw new Error('useSessionManager must be called inside SessionManagerContext');
  return manager;
}

export function useSessionState(): SessionState {
  return useStore(useSessionManager().stateStore);
}

export function useSession(): ResidentSession {
  const session = use(ResidentSessionContext);
  if (!session) throw new Error('useSession must be called inside ResidentSessionContext');
  return session;
}
