import { createHash, createHmac, randomBytes } from 'node:crypto';
import type { Settings } from './settings';

/** 256 random bits. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function computeHash(value: string): Buffer {
  return createHash('sha256').update(value).digest();
}

/** For guessable values, whose plain hash could be reversed from a copy of the database. */
export function computeKeyedHash(settings: Settings, value: string): Buffer {
  return createHmac('sha256', settings.SECRET_KEY).update(value).digest();
}
