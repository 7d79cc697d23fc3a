import axios, {isAxiosError} from 'axios';

import {Refusal} from '../../domain/calls/refusal';
import {MINUTE_MS} from '../../domain/time/duration';
import type {MediaStore} from '../../src/shared/ports/mediaStore';

const REQUEST_TIMEOUT_MS = MINUTE_MS;

const convertToRefusal = (error: unknown): Refusal => {
  switch (isAxiosError(error) && error.status) {
    case 400:
      return new Refusal('invalid-argument', 'mediaWrongType');
    case 401:
    case 403:
      return new Refusal('permission-denied', 'notAllowed');
    case 404:
      return new Refusal('failed-precondition', 'notFound');
    case 413:
      return new Refusal('invalid-argument', 'mediaTooLarge');
    default:
      return new Refusal('unavailable', 'network');
  }
};

/** The client of mediaRouter.ts, which the dev server at `origin` mounts. */
export const createHttpMediaStore = (
  origin: string,
  getIdToken: () => Promise<string | undefined>,
): MediaStore => {
  const baseUrl = `${origin}/media`;
  const client = axios.create({baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, proxy: false});
  client.interceptors.request.use(async request => {
    request.headers.setAuthorization(`Bearer ${await getIdToken()}`);
    return request;
  });
  client.interceptors.response.use(null, error => Promise.reject(convertToRefusal(error)));

  return {
    put: async (key, bytes, mime, onProgress) => {
      // axios sends a view's whole buffer, so the bytes are copied to a buffer of their own.
      await client.put('/file', new Uint8Array(bytes).buffer, {
        params: {key},
        headers: {'Content-Type': mime},
        onUploadProgress: ({progress}) => onProgress?.(progress ?? 0),
      });
    },
    getUrl: async key => {
      const {data} = await client.post<{linkId: string}>('/links', undefined, {params: {key}});
      return `${baseUrl}/links/${data.linkId}`;
    },
    remove: async key => {
      await client.delete('/file', {params: {key}});
    },
  };
};
