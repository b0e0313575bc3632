import type { Logger } from 'pino';
import type { LoginThrottle } from './auth/login-throttle';
import type { PasswordHasher } from './auth/password-hasher';
import type { Database, Executor } from './database/database';
import type { EventListener } from './event/event-listener';
import type { MediaStorage } from './media/media-storage.interface';
import type { PushSender } from './push/push-sender.interface';
import type { Signer } from './shared/signer';
import type { Clock } from './shared/time.util';

/** The dependencies of one running server. */
export interface Context {
  db: Executor;
  runTransaction: Database['runTransaction'];
  clock: Clock;
  logger: Logger;
  media: MediaStorage;
  push: PushSender | undefined;
  publicUrl: string;
  signer: Signer;
  passwordHasher: PasswordHasher;
  loginThrottle: LoginThrottle;
  eventListener: EventListener;
  shutdownSignal: AbortSignal;
}

/** The context of a request that is authorised for one fleet. */
export interface FleetScope extends Context {
  fleetId: string;
}

/** The context of a request from a signed-in driver. */
export interface DriverScope extends FleetScope {
  driverId: string;
  sessionId: string;
}
