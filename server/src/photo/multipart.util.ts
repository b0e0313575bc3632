import type { IncomingMessage } from 'node:http';
import { finished, type Readable } from 'node:stream';
import busboy from 'busboy';
import { ProblemError } from '../shared/problem-error';

const FORM_LIMITS = { fields: 20, fieldSize: 1_000, files: 1 };
/** Room for the text fields and the part headers. */
export const MAX_FORM_OVERHEAD_BYTES = 100_000;

interface MultipartUpload {
  fields: Record<string, string>;
  file: Readable;
}

function createParser(request: IncomingMessage) {
  try {
    return busboy({ headers: request.headers, limits: FORM_LIMITS });
  } catch {
    throw new ProblemError('malformed_request', {
      detail: 'Content-Type must be multipart/form-data with a boundary',
    });
  }
}

/** Resolves when the file part begins, with the fields before it and its stream. */
export function readMultipartUpload(
  request: IncomingMessage,
): Promise<MultipartUpload> {
  return new Promise((resolve, reject) => {
    const fields: Record<string, string> = {};
    const parser = createParser(request);
    const rejectMissingFile = () =>
      reject(
        new ProblemError('malformed_request', {
          detail: 'file: Expected a file part after the text fields',
        }),
      );
    parser.on('field', (name, value) => {
      fields[name] = value;
    });
    parser.on('file', (_name, file) => {
      // The stream can fail before anything reads it; its reader still gets the error.
      file.on('error', () => {});
      parser.off('finish', rejectMissingFile);
      if (Object.keys(fields).length === 0) {
        rejectMissingFile();
      } else {
        resolve({ fields, file });
      }
    });
    parser.on('error', () => reject(new ProblemError('upload_damaged')));
    parser.on('finish', rejectMissingFile);
    // Unlike pipeline(), pipe() leaves the socket open for the refusal.
    request.pipe(parser);
    finished(request, error => error && parser.destroy(error));
  });
}
