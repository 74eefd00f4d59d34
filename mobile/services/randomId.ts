import { getRandomBytes } from 'expo-crypto';

/** 128 random bits as hex. A browser has no `crypto.randomUUID` on a plain HTTP origin. */
export function createRandomId(): string {
  return Array.from(getRandomBytes(16), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}
