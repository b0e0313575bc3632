import { problemSchema, type Problem } from '@vanround/contract';
import type { ZodType } from 'zod';
import type { HttpResponse } from '../devices';

export type ApiResult<Data> =
  | { kind: 'success'; data: Data; etag?: string }
  | { kind: 'problem'; problem: Problem }
  /** A response that is not from our API, such as a Wi-Fi login page or a proxy's error page. */
  | { kind: 'foreign_response'; status: number }
  | { kind: 'no_response' };

const BODYLESS_STATUSES = [204, 304];

function parseBody({ status, body }: HttpResponse): unknown {
  if (BODYLESS_STATUSES.includes(status)) {
    return undefined;
  }
  try {
    return JSON.parse(body);
  } catch {
    return body;
  }
}

/** A status alone proves nothing, so the body must also match `dataSchema` or the problem schema. */
export function parseApiResponse<Data>(
  response: HttpResponse,
  dataSchema: ZodType<Data>,
  etag?: string,
): ApiResult<Data> {
  const { status } = response;
  const body = parseBody(response);
  if (status < 300 || status === 304) {
    const parsedData = dataSchema.safeParse(body);
    if (parsedData.success) {
      return { kind: 'success', data: parsedData.data, etag };
    }
  }
  const problem = problemSchema.safeParse(body).data;
  return problem?.status === status
    ? { kind: 'problem', problem }
    : { kind: 'foreign_response', status };
}

export function getProblemCode(result: ApiResult<unknown>): string | null {
  return result.kind === 'problem' ? result.problem.code : null;
}

export function isServerAnswer(result: ApiResult<unknown>): boolean {
  return result.kind === 'success' || result.kind === 'problem';
}
