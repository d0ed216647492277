import Constants from 'expo-constants';
import { getApiUrl } from './api-url';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

describe('getApiUrl', () => {
  it('returns the configured address', () => {
    Constants.expoConfig.extra = { apiUrl: 'https://casita.example' };

    expect(getApiUrl()).toBe('https://casita.example');
  });

  it('names the missing variable', () => {
    Constants.expoConfig.extra = {};

    expect(getApiUrl).toThrow('CASITA_API_URL');
  });
});
