import type { PushDelivery, PushSender } from '../../../server/src';

interface RecordingPush extends PushSender {
  deliveries: PushDelivery[];
}

export function createRecordingPush(): RecordingPush {
  const deliveries: PushDelivery[] = [];
  return {
    deliveries,
    async send(delivery) {
      deliveries.push(delivery);
    },
  };
}
