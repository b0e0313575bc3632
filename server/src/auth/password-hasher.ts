import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

export interface PasswordHasher {
  hash(password: string): Promise<string>;
  /** Takes as long without a hash as with one, so timing reveals no usernames. */
  verify(
    passwordHash: string | null | undefined,
    password: string,
  ): Promise<boolean>;
}

/**
 * Uses the library's defaults: argon2id, 19 MiB, two passes. One hash runs at a
 * time, so a burst of sign-ins cannot take the thread pool from photo uploads.
 */
export function createPasswordHasher(): PasswordHasher {
  const enqueueTask = pLimit(1);
  return {
    hash: password => enqueueTask(() => hash(password)),
    verify: (passwordHash, password) =>
      enqueueTask(() =>
        passwordHash
          ? verify(passwordHash, password)
          : hash(password).then(() => false),
      ),
  };
}
