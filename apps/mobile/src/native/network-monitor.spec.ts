import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from './network-monitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

describe('createNetworkMonitor', () => {
  it('turns the reachability probe off', () => {
    createNetworkMonitor();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  it('reports a move from Wi-Fi to cellular as a disconnection', () => {
    const callback = jest.fn();
    createNetworkMonitor().onChange(callback);

    for (const type of ['wifi', 'cellular'])
      NetInfo.addEventListener.mock.lastCall[0]({ type, isConnected: true });

    expect(callback.mock.calls.flat()).toEqual([true, false, true]);
  });

  it.each([
    [{ isConnected: true, isInternetReachable: false }, true],
    [{ isConnected: null }, true],
    [{ isConnected: false }, false],
  ])('reports %j as %s', (state, expectedIsConnected) => {
    const callback = jest.fn();
    createNetworkMonitor().onChange(callback);

    NetInfo.addEventListener.mock.lastCall[0](state);

    expect(callback).toHaveBeenCalledWith(expectedIsConnected);
  });
});
