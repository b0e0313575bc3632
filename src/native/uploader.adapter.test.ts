import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { text } from 'node:stream/consumers';
import { fileStore } from './file-store.adapter';
import { uploader } from './uploader.adapter';

let server: Server;

function startUpload(overrides = {}) {
  return uploader.uploadFile({
    url: `http://127.0.0.1:${server.address().port}/photos`,
    headers: { Authorization: 'Bearer token' },
    fields: { id: 'photo-1', angle: 'front' },
    relativePath: 'driver/photo-1.jpg',
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...overrides,
  });
}

async function answerRequest(status = 201, headers = {}) {
  const [request, response] = await once(server, 'request');
  const body = await text(request);
  response.writeHead(status, headers).end('response body');
  return { headers: request.headers, body };
}

beforeEach(async () => {
  await fileStore.writeFile('driver/photo-1.jpg', btoa('JPEG content'));
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

it('sends the fields in order, then the file content', async () => {
  const [{ body }] = await Promise.all([answerRequest(), startUpload()]);
  expect(body).toMatch(
    /name="id".*name="angle".*name="file".*image\/jpeg.*JPEG content/s,
  );
});

it('sends the headers', async () => {
  const [{ headers }] = await Promise.all([answerRequest(), startUpload()]);
  expect(headers.authorization).toBe('Bearer token');
});

it('resolves with an error status and its body', async () => {
  answerRequest(502);
  expect(await startUpload()).toEqual({ status: 502, body: 'response body' });
});

it('does not follow a redirect', async () => {
  answerRequest(307, { Location: '/portal' });
  expect(await startUpload()).toMatchObject({ status: 307 });
});

it('reports progress', async () => {
  const onProgress = jest.fn();
  const [{ body }] = await Promise.all([
    answerRequest(),
    startUpload({ onProgress }),
  ]);
  expect(onProgress).toHaveBeenCalledWith(body.length, body.length);
});

it('rejects when aborted in flight', async () => {
  const controller = new AbortController();
  server.on('request', () => controller.abort());
  await expect(
    startUpload({ signal: controller.signal }),
  ).rejects.toMatchObject({ name: 'AbortError' });
});

it('rejects when the signal is already aborted', async () => {
  await expect(startUpload({ signal: AbortSignal.abort() })).rejects.toThrow(
    'aborted',
  );
});
