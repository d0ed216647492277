import Constants from 'expo-constants';

/** `app.config.ts` sets the value from `CASITA_API_URL`. */
export function getApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string')
    throw new Error('CASITA_API_URL must be set when Metro or the build starts');
  return apiUrl;
}
