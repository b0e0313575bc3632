import { randomUUID } from 'node:crypto';
import { Client } from 'minio';
import type { S3Settings } from '../../../server/adapters/s3-media.adapter';

const {
  TEST_S3_ENDPOINT = '',
  TEST_S3_ACCESS_KEY = '',
  TEST_S3_SECRET_KEY = '',
} = process.env;

export const HAS_TEST_S3 = TEST_S3_ENDPOINT !== '';

/** Creates an empty bucket on the S3 server at TEST_S3_ENDPOINT. */
export async function createTestBucket() {
  const settings: S3Settings = {
    bucket: `vanround-test-${randomUUID()}`,
    endpoint: TEST_S3_ENDPOINT,
    region: 'us-east-1',
    accessKey: TEST_S3_ACCESS_KEY,
    secretKey: TEST_S3_SECRET_KEY,
  };
  const { hostname, port, protocol } = new URL(TEST_S3_ENDPOINT);
  const client = new Client({
    ...settings,
    endPoint: hostname,
    port: Number(port),
    useSSL: protocol === 'https:',
  });
  await client.makeBucket(settings.bucket);

  return {
    settings,
    async remove() {
      for await (const { name } of client.listObjectsV2(
        settings.bucket,
        '',
        true,
      )) {
        await client.removeObject(settings.bucket, name);
      }
      await client.removeBucket(settings.bucket);
    },
  };
}
