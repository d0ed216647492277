import { MINUTE_MS } from '@casita/contracts';
import { useEffect, useReducer } from 'react';
import { subscribeToAppState } from './app-lifecycle';
import { useServices } from './services-context';

/** Returns the current time, and renders again every minute and on return to the foreground. */
export function useNow(): number {
  const { clock } = useServices();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => clock.setInterval(requestRender, MINUTE_MS), [clock]);
  useEffect(() => subscribeToAppState('active', requestRender), []);
  return clock.now();
}
