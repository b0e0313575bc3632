import { expect, test } from 'vitest';
import { z } from 'zod';
import { parseApiResponse } from './api-result';

const recordSchema = z.object({ id: z.string() });
const PROBLEM = '{"code":"unauthenticated","status":401,"title":"Expired"}';

test.each([
  ['a record', 201, '{"id":"a"}', 'success'],
  ['a problem', 401, PROBLEM, 'problem'],
  ['HTML', 200, '<html></html>', 'foreign_response'],
  ['HTML', 401, '<html></html>', 'foreign_response'],
  ['an empty body', 200, '', 'foreign_response'],
  ['an empty body', 204, '', 'foreign_response'],
  ['truncated JSON', 200, '{"id":"a', 'foreign_response'],
  ['other JSON', 200, '{"loggedIn":false}', 'foreign_response'],
  ['a record', 302, '{"id":"a"}', 'foreign_response'],
  ['a problem of another status', 200, PROBLEM, 'foreign_response'],
])('classifies %s with status %i', (_name, status, body, expectedKind) => {
  expect(parseApiResponse({ status, body }, recordSchema).kind).toBe(
    expectedKind,
  );
});
