import type { LockDevice } from '@casita/contracts';
import type { BoltState } from '@casita/nuki';
import type { NearbyReport } from './nearby-locks';

/** Returns the newer of the server's report and the one that this phone got over Bluetooth. */
export function selectBoltState(
  { state, online }: LockDevice,
  nearbyReport: NearbyReport | undefined,
  isReachable: boolean,
): BoltState {
  if (!nearbyReport) return state;

  // After an interrupted action, a reachable lock would have told the server about any movement.
  const isInconclusive = nearbyReport.lockState === 'unknown' && !nearbyReport.jammed;
  if (state.reportedAt === nearbyReport.serverReportedAt)
    return isInconclusive && isReachable ? state : nearbyReport;

  // An online lock keeps the server current. Only an offline one needs the two clocks compared.
  return online || Date.parse(state.reportedAt ?? '') > nearbyReport.receivedAt
    ? state
    : nearbyReport;
}
