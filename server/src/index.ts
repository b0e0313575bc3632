export { withDatabase } from './database/with-database';
export { createApiKey } from './fleet/api-key.service';
export { createFleet, listFleets } from './fleet/fleet.service';
export type { MediaStorage } from './media/media-storage.interface';
export type { PushDelivery, PushSender } from './push/push-sender.interface';
export { startServer, type ServerSettings } from './server';
export type { Clock } from './shared/time.util';
