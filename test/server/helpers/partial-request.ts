import { once } from 'node:events';
import {
  request,
  type IncomingMessage,
  type OutgoingHttpHeaders,
} from 'node:http';
import { json } from 'node:stream/consumers';

export async function encodeForm(form: FormData) {
  const encoded = new Response(form);
  return {
    contentType: encoded.headers.get('content-type')!,
    body: Buffer.from(await encoded.arrayBuffer()),
  };
}

/** Starts a POST whose body the test writes itself. */
export function startPartialRequest(
  url: string,
  token: string,
  headers: OutgoingHttpHeaders,
) {
  const clientRequest = request(url, {
    method: 'POST',
    agent: false,
    headers: { authorization: `Bearer ${token}`, ...headers },
  });
  clientRequest.flushHeaders();
  const response = once(clientRequest, 'response').then(
    async ([message]: IncomingMessage[]) => ({
      status: message!.statusCode,
      body: await json(message!),
    }),
  );
  // A test that destroys the request never awaits its response.
  response.catch(() => {});
  clientRequest.on('error', () => {});
  return { request: clientRequest, response };
}

/** Sends the first half of an upload; `finish` sends the rest. */
export async function startPartialUpload(
  serverUrl: string,
  token: string,
  form: FormData,
) {
  const { contentType, body } = await encodeForm(form);
  const upload = startPartialRequest(`${serverUrl}/photos`, token, {
    'content-type': contentType,
    'content-length': body.length,
  });
  const middle = Math.floor(body.length / 2);
  await new Promise(resolve =>
    upload.request.write(body.subarray(0, middle), resolve),
  );
  return { ...upload, finish: () => upload.request.end(body.subarray(middle)) };
}
