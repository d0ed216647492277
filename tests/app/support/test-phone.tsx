import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { createFakeServices, type FakeServices } from '@casita/dev-mobile/src/create-fake-services';
import { App } from '@casita/mobile/app';
import { ManualClock } from '@casita/simulators/manual-clock';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, renderAsync, screen, waitFor } from '@testing-library/react-native';
import * as ExpoLinking from 'expo-linking';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { AppState, type AppStateStatus, Linking, Platform } from 'react-native';
import { backend } from './backend';
import { enterText, pressControl } from './interactions';

/** 12:00 in the unit's timezone, America/Los_Angeles. */
const DEFAULT_START_TIME = '2027-03-01T20:00:00Z';
export const START_TIME_MS = Date.parse(DEFAULT_START_TIME);
const routes = getMockContext(join(__dirname, '../../../apps/mobile/app'));

export const RESIDENT_PIN = '73519046';

/** The real `App` with fake services. Its storage outlives `quitApp`, as a phone's does. */
export class TestPhone {
  readonly secureItems = new Map<string, string>();
  readonly services: FakeServices;
  private readonly fetchSpy = jest.spyOn(globalThis, 'fetch').mockClear();
  private readonly appStateListeners = new Map<(status: AppStateStatus) => void, string>();

  constructor(
    readonly clock: ManualClock,
    urls: { apiUrl: string; phoneLinkUrl: string },
  ) {
    this.services = createFakeServices({
      ...urls,
      clock,
      languageTag: 'en-US',
      getRandomBytes: (byteCount) => Uint8Array.from(randomBytes(byteCount)),
      choosePhotos: async () => [],
      secureStorage: {
        getItem: async (key) => this.secureItems.get(key) ?? null,
        setItem: async (key, value) => void this.secureItems.set(key, value),
        removeItem: async (key) => void this.secureItems.delete(key),
      },
    });
    jest.spyOn(AppState, 'addEventListener').mockImplementation((eventType, listener) => {
      this.appStateListeners.set(listener, eventType);
      return { remove: () => this.appStateListeners.delete(listener) };
    });
  }

  get sessionToken() {
    return this.secureItems.get('session-token');
  }

  async launchApp(launchUrl = 'casita://') {
    jest.spyOn(ExpoLinking, 'getLinkingURL').mockReturnValue(launchUrl);
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(launchUrl);
    await renderAsync(<App services={this.services} routes={routes} />);
  }

  async quitApp() {
    await cleanupAsync();
  }

  async relaunchApp() {
    await this.quitApp();
    await this.launchApp();
  }

  async setAppState(status: AppStateStatus) {
    // Android has no inactive state and emits blur instead.
    const emittedType = status === 'inactive' && Platform.OS === 'android' ? 'blur' : 'change';
    await act(async () => {
      for (const [listener, eventType] of this.appStateListeners) {
        if (eventType === emittedType) listener(status);
      }
    });
  }

  async setConditions(conditions: object) {
    await act(async () => this.services.conditionsStore.setState(conditions));
  }

  async setNetwork(hasNetwork: boolean) {
    await backend.setPhoneLinkState(hasNetwork ? 'up' : 'cut');
    await this.setConditions({ hasNetwork });
  }

  /** Advances the clocks of the phone and of the backend together. */
  async advanceTime(durationMs: number) {
    await backend.advanceTime(durationMs);
    await act(async () => this.clock.advanceTime(durationMs));
  }

  async waitForNotification() {
    await waitFor(() => expect(this.services.push.trayStore.getState()).not.toBeNull());
    return this.services.push.trayStore.getState();
  }

  async tapNotification() {
    await this.waitForNotification();
    await act(async () => this.services.push.tapNotification());
  }

  async readPlainStorage() {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    return entries.flat().join('\n');
  }

  /** The query cache is saved at most once a second. */
  async waitForStoredText(expectedText: string) {
    await waitFor(async () => expect(await this.readPlainStorage()).toContain(expectedText));
  }

  /** Resolves when every request so far is answered, so that advancing time cannot abort one. */
  async waitForResponses() {
    await Promise.allSettled(this.fetchSpy.mock.results.map(({ value }) => value));
    await this.callApi('GET', '/health');
  }

  /** Calls the API as another phone of the resident would, and returns the response body. */
  async callApi(method: string, path: string, body?: object, token = this.sessionToken) {
    const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
    const response = await fetch(this.services.apiUrl + path, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    return JSON.parse((await response.text()) || 'null');
  }

  async enterInvitationCode(code: string) {
    await pressControl('I have an invitation');
    await enterText('Invitation code', code);
    await pressControl('Continue');
  }

  async acceptInvitation({ code, email }: { code: string; email: string }) {
    await this.enterInvitationCode(code);
    await enterText('E-mail', email);
    await pressControl('Sign in');
    await screen.findByText('Online');
  }
}

let currentPhone: TestPhone | undefined;

/** Starts a backend with one empty unit, and a phone on which the app is not running yet. */
export async function createTestPhone({ startTime = DEFAULT_START_TIME } = {}) {
  const clock = new ManualClock(Date.parse(startTime));
  currentPhone = new TestPhone(clock, await backend.startBackend(clock.now()));
  return currentPhone;
}

export async function stopCurrentPhone() {
  await currentPhone?.quitApp();
  currentPhone?.services.closePhoneLink();
  await backend.stopBackend();
}

/** Assigns the sample devices, grants access to those that are locks, and signs in to Home. */
export async function startSignedIn(
  deviceKeys: string[] = [],
  options: { startTime?: string; grant?: object } = {},
) {
  const phone = await createTestPhone(options);
  const deviceIds: Record<string, string> = {};
  const lockAccess = [];
  for (const key of deviceKeys) {
    deviceIds[key] = await backend.assignDevice(key);
    if (key.endsWith('Lock'))
      lockAccess.push(await backend.createLockGrant(key, { pin: RESIDENT_PIN, ...options.grant }));
  }
  const invitation = await backend.inviteResident({ lockAccess });
  await phone.launchApp();
  await phone.acceptInvitation(invitation);
  await waitFor(async () => expect(await backend.countPushTokens()).toBe(1));
  await waitFor(() => expect(phone.secureItems.has('lock-ids')).toBe(true));
  const residentId = (await backend.fetchUnit()).residents[0].id;
  return { phone, deviceIds, lockAccess, residentId, email: invitation.email };
}
