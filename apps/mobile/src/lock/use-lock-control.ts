import { useDeviceCommand } from '@casita/client';
import {
  type AccessStatus,
  getAccessStatus,
  type LockAction,
  type LockDevice,
  type LockState,
} from '@casita/contracts';
import { type IconName, playHaptic, type Tone } from '@casita/ui';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import type { TextKey } from '../i18n/locale';
import { useLocale } from '../i18n/locale-context';
import { useNow } from '../services/use-now';
import { useSession } from '../session/session-context';
import type { AccessSummary } from './lock-vault';
import type { NearbyOutcome } from './nearby-locks';

import { selectBoltState } from './select-bolt-state';

const SUCCESS_TEXT_KEYS: Record<LockAction, TextKey> = {
  lock: 'lock.states.locked',
  unlock: 'lock.states.unlocked',
};

const APPEARANCE: Record<LockState | 'jammed', { icon: IconName; tone: Tone }> = {
  locked: { icon: 'lock-closed', tone: 'success' },
  unlocked: { icon: 'lock-open', tone: 'warning' },
  unknown: { icon: 'help', tone: 'neutral' },
  jammed: { icon: 'warning', tone: 'danger' },
};

export interface LockControl {
  lockName: string;
  lockState: LockState;
  isJammed: boolean;
  icon: IconName;
  tone: Tone;
  stateText: string;
  access: AccessSummary | null | undefined;
  accessStatus: AccessStatus | 'none' | 'unknown';
  hasBluetooth: boolean;
  /** The lock can be reached over the network. */
  isReachable: boolean;
  /** The access window is open and no action is in progress. */
  canOperate: boolean;
  remoteAction: LockAction | undefined;
  nearbyAction: LockAction | undefined;
  nearbyFailure: Exclude<NearbyOutcome, 'success'> | undefined;
  operateRemotely(action: LockAction): void;
  operateNearby(action: LockAction): Promise<void>;
}

function resolveAccessStatus(
  access: LockControl['access'],
  nowMs: number,
): LockControl['accessStatus'] {
  if (access === undefined) return 'unknown';
  return access === null ? 'none' : getAccessStatus(access, nowMs);
}

export function useLockAccess(lockId: string): LockControl['access'] {
  return useStore(useSession().lockVault.summaryStore, (summaries) => summaries[lockId]);
}

/** A pending action changes only `stateText`: the icon and `lockState` are always reported values. */
export function useLockControl(lock: LockDevice): LockControl {
  const { getText } = useLocale();
  const { nearbyLocks } = useSession();
  const { pendingChange, canControl, requestChange } = useDeviceCommand(lock);
  const access = useLockAccess(lock.id);
  const accessStatus = resolveAccessStatus(access, useNow());
  const attempt = useStore(nearbyLocks.attemptStore, (current) =>
    current?.lockId === lock.id ? current : null,
  );
  const nearbyReport = useStore(nearbyLocks.historyStore, ({ reports }) => reports[lock.id]);
  const [nearbyFailure, setNearbyFailure] = useState<LockControl['nearbyFailure']>();
  useFocusEffect(useCallback(() => setNearbyFailure(undefined), []));

  const { lockState, jammed } = selectBoltState(lock, nearbyReport, canControl);
  const boltStatus = jammed ? 'jammed' : lockState;
  let remoteAction: LockAction | undefined;
  if (pendingChange?.action === 'set_lock')
    remoteAction = pendingChange.payload.locked ? 'lock' : 'unlock';
  const activeAction = attempt?.action ?? remoteAction;

  function getStateTextKey(): TextKey {
    if (attempt && !attempt.isConnected) return 'lock.searching';
    return activeAction ? `lock.progress.${activeAction}` : `lock.states.${boltStatus}`;
  }

  return {
    lockName: lock.name,
    lockState,
    isJammed: jammed,
    ...APPEARANCE[boltStatus],
    stateText: getText(getStateTextKey()),
    access,
    accessStatus,
    hasBluetooth: access?.bleCapable === true,
    isReachable: canControl,
    canOperate: accessStatus === 'active' && activeAction === undefined,
    remoteAction,
    nearbyAction: attempt?.action,
    nearbyFailure,
    operateRemotely(action) {
      setNearbyFailure(undefined);
      requestChange({ action: 'set_lock', payload: { locked: action === 'lock' } });
    },
    async operateNearby(action) {
      setNearbyFailure(undefined);
      const outcome = await nearbyLocks.operateLock(lock.id, action);
      const isSuccess = outcome === 'success';
      if (!isSuccess) setNearbyFailure(outcome);
      playHaptic(isSuccess ? 'success' : 'error');
      AccessibilityInfo.announceForAccessibility(
        getText(isSuccess ? SUCCESS_TEXT_KEYS[action] : `nearby.${outcome}.title`),
      );
    },
  };
}
