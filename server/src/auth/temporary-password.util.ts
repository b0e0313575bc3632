import { randomInt } from 'node:crypto';

/** Omits the characters that look alike: i, l, 1, o and 0. */
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
const PASSWORD_LENGTH = 12;

export function generateTemporaryPassword(): string {
  return Array.from(
    { length: PASSWORD_LENGTH },
    () => ALPHABET[randomInt(ALPHABET.length)],
  ).join('');
}
