import { getNetworkStateAsync, NetworkStateType } from 'expo-network';

import { network } from '../../src/services/network';

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  getNetworkStateAsync: jest.fn(),
}));

const getState = jest.mocked(getNetworkStateAsync);

describe('network.getIsOnline', () => {
  it.each([
    [{ type: NetworkStateType.CELLULAR, isConnected: true, isInternetReachable: true }, true],
    [{ type: NetworkStateType.NONE, isConnected: false, isInternetReachable: false }, false],
    [{ type: NetworkStateType.WIFI, isConnected: true, isInternetReachable: false }, false],
    [{ type: NetworkStateType.UNKNOWN, isConnected: false, isInternetReachable: false }, true],
    [{}, true],
  ])('for %j is %s', async (state, expected) => {
    getState.mockResolvedValue(state);

    expect(await network.getIsOnline()).toBe(expected);
  });

  it('is true when the state cannot be read', async () => {
    getState.mockRejectedValue(new Error('Simulated failure'));

    expect(await network.getIsOnline()).toBe(true);
  });
});
