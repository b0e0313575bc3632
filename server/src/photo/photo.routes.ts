import { pipeline } from 'node:stream/promises';
import { photoFieldsSchema, photoSchema } from '@vanround/contract';
import type { Response } from 'express';
import type { FleetScope } from '../context';
import { defineRoute } from '../http/route';
import { SIGNED_LINKS } from '../media/signed-link';
import { throwStorageProblem } from '../media/storage-problem.util';
import { receivePhoto } from './photo-upload.service';
import { getPhotoRow } from './photo.repository';

async function sendPhoto(scope: FleetScope, id: string, response: Response) {
  const { storageKey } = await getPhotoRow(scope, id);
  const content = await scope.media.read(storageKey).catch(throwStorageProblem);
  if (!content) {
    throw new Error(`The media storage has no object with key ${storageKey}`);
  }
  response.type('image/jpeg').set('Cache-Control', 'private, max-age=3600');
  await pipeline(content, response).catch(error => {
    // A browser cancels downloads routinely.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
      throwStorageProblem(error);
    }
  });
}

export const photoRoutes = [
  defineRoute({
    method: 'post',
    path: '/photos',
    summary: 'Upload a photo that a shift, an incident or a proof has named',
    auth: 'driver',
    multipartFields: photoFieldsSchema,
    status: 201,
    response: photoSchema,
    problems: [
      'upload_damaged',
      'photo_unreadable',
      'photo_not_expected',
      'not_found',
      'photo_already_stored',
      'service_unavailable',
    ],
    handle: (scope, { request }) => receivePhoto(scope, request),
  }),
  defineRoute({
    method: 'get',
    path: SIGNED_LINKS.photo.path,
    summary: 'Download a photo',
    auth: 'signedLink',
    rawResponse: { contentType: 'image/jpeg' },
    problems: ['service_unavailable'],
    handle: (scope, { id, response }) => sendPhoto(scope, id, response),
  }),
];
