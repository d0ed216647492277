import { selectBoltState } from './select-bolt-state';

const toTimestamp = (time: string) => `2027-03-01T${time}:00.000Z`;

// The cache held the server's report from 08:00 when the resident used Bluetooth at 18:00.
describe('selectBoltState', () => {
  it.each([
    ['unlocked', '08:00', true, 'unlocked'],
    ['unlocked', '09:00', false, 'unlocked'],
    ['unlocked', '19:00', false, 'locked'],
    ['unlocked', '17:59', true, 'locked'],
    ['unknown', '08:00', false, 'unknown'],
    ['unknown', '08:00', true, 'locked'],
  ])(
    'for %s over Bluetooth and locked at %s with online=%s is %s',
    (lockState, serverTime, online, expectedState) => {
      const lock = { online, state: { lockState: 'locked', reportedAt: toTimestamp(serverTime) } };
      const nearbyReport = {
        lockState,
        serverReportedAt: toTimestamp('08:00'),
        receivedAt: Date.parse(toTimestamp('18:00')),
      };

      expect(selectBoltState(lock, nearbyReport, online).lockState).toBe(expectedState);
    },
  );
});
