import http from 'node:http';
import https from 'node:https';
import { buffer } from 'node:stream/consumers';
import { Client, S3Error } from 'minio';
import type { MediaStorage } from '../src';

const SOCKET_IDLE_TIMEOUT_MS = 15_000;

export interface S3Settings {
  bucket: string;
  /** Such as https://s3.example.com, without a path. */
  endpoint: string;
  region: string;
  accessKey: string;
  secretKey: string;
}

/** The client has no timeout of its own, so a stalled store would block uploads. */
function createTransport(protocol: typeof http | typeof https) {
  function request(
    options: http.RequestOptions,
    onResponse?: (response: http.IncomingMessage) => void,
  ) {
    const clientRequest = protocol.request(
      { ...options, timeout: SOCKET_IDLE_TIMEOUT_MS },
      onResponse,
    );
    return clientRequest.on('timeout', () =>
      clientRequest.destroy(
        new Error(`The S3 store was silent for ${SOCKET_IDLE_TIMEOUT_MS} ms`),
      ),
    );
  }
  return { request: request as typeof http.request };
}

/** Stores media in an existing bucket of any S3-compatible store. */
export function createS3Media({
  bucket,
  endpoint,
  ...credentials
}: S3Settings): MediaStorage {
  const url = new URL(endpoint);
  const useSSL = url.protocol === 'https:';
  const client = new Client({
    ...credentials,
    endPoint: url.hostname,
    port: url.port ? Number(url.port) : undefined,
    useSSL,
    transport: createTransport(useSSL ? https : http),
    // The phone retries, with its own backoff.
    retryOptions: { disableRetry: true },
  });

  async function readObject(key: string) {
    try {
      return await client.getObject(bucket, key);
    } catch (error) {
      if (error instanceof S3Error && error.code === 'NoSuchKey') {
        return null;
      }
      throw error;
    }
  }

  return {
    async write(key, content) {
      // A signed PUT needs the length and checksum before the first byte.
      const body = await buffer(content);
      await client.putObject(bucket, key, body, body.length, {
        'Content-Type': 'image/jpeg',
      });
    },

    read: readObject,

    // Unlike a HEAD of the bucket, a failed GET has a body that names the cause.
    async checkAvailability() {
      (await readObject('availability-check'))?.destroy();
    },
  };
}
