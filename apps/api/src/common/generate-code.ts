import { randomInt } from 'node:crypto';

/** Returns `length` uniformly random characters of `alphabet`. */
export function generateCode(length: number, alphabet: string = '0123456789'): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}
