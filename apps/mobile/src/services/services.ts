import type { Clock, PushPlatform, PushTarget } from '@casita/contracts';
import type { BleTransport } from '@casita/nuki';

export type Unsubscribe = () => void;

export interface PushPermission {
  isGranted: boolean;
  allowsCriticalAlerts: boolean;
}

export interface PushToken {
  token: string;
  platform: PushPlatform;
}

export interface PushService {
  /** Prompts at most once per launch. Later calls return the current permission. */
  requestPermission(): Promise<PushPermission>;
  getToken(): Promise<PushToken>;
  /** A push arrived while the app was in the foreground. */
  onReceive(callback: (target: PushTarget) => void): Unsubscribe;
  /** A push was tapped. This includes a tap that launched the app. */
  onOpen(callback: (target: PushTarget) => void): Unsubscribe;
}

type BiometricResult = 'success' | 'cancelled' | 'failed' | 'no_passcode';

export interface BiometricService {
  /** Asks for biometrics, or for the passcode where there are none. */
  authenticateUser(promptMessage: string): Promise<BiometricResult>;
}

/** Every method can reject while the phone is locked. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type PhotoSource = 'camera' | 'library';

/** A photo is identified by a key that stays valid across restarts until it is deleted. */
export interface ImagePickerService {
  /** Resolves to no keys when the resident cancels. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<string[] | 'permission_denied'>;
  getPhotoUri(photoKey: string): string;
  readPhoto(photoKey: string): Promise<Blob>;
  deletePhoto(photoKey: string): void;
  deleteAllPhotos(): void;
}

export interface NetworkMonitor {
  onChange(callback: (isConnected: boolean) => void): Unsubscribe;
}

export interface CrashReporter {
  /** For a crash that the error boundary caught. The SDK reports uncaught ones itself. */
  recordCrash(error: Error): void;
}

/** The operating system's own identity, randomness and screens. */
export interface PhoneService {
  getPhoneName(): string | undefined;
  /** A BCP 47 tag. */
  getLanguageTag(): string;
  /** Cryptographically secure. */
  getRandomBytes(byteCount: number): Uint8Array;
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

/** Everything outside JavaScript that the app depends on. The entry point hands it to `App`. */
export interface Services {
  apiUrl: string;
  biometrics: BiometricService;
  bleTransport: BleTransport;
  clock: Clock;
  crashReporter: CrashReporter;
  imagePicker: ImagePickerService;
  network: NetworkMonitor;
  phone: PhoneService;
  push: PushService;
  secureStorage: SecureStorage;
}
