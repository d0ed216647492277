import { customRandom, urlAlphabet } from 'nanoid';
import type { PhoneService } from './services';

const ID_LENGTH = 21;

/** Hermes has no global `crypto`, so nanoid is given the phone's random source. */
export function createId(phone: PhoneService): string {
  return customRandom(urlAlphabet, ID_LENGTH, (byteCount) => phone.getRandomBytes(byteCount))();
}
