import {randomUUID} from 'node:crypto';

import express, {type ErrorRequestHandler, type Request, type Router} from 'express';

import {EXTENSIONS_BY_MIME, MAX_FILE_BYTES} from '../../domain/media/mediaFile';
import {type MediaKeyParts, parseMediaKey} from '../../domain/media/mediaKey';
import {MEMBERS} from '../../domain/members/member';
import {HOUR_MS} from '../../domain/time/duration';
import type {Dependencies} from '../../functions/src/dependencies';
import {ChangeSet} from '../../functions/src/store/changeSet';
import {getMediaAccess, type MediaAction} from './mediaAccess';

const LINK_LIFETIME_MS = HOUR_MS;

type StoredFile = {bytes: Buffer; uploadedBy: string};

/** A verified caller and the key that they ask for. */
type KeyRequest = {uid: string; memberId: string; key: string};

class HttpError extends Error {
  readonly status: number;

  constructor(status: number, message: string) {
    super(message);
    this.status = status;
  }
}

const sendError: ErrorRequestHandler = (error: Partial<HttpError>, _request, response, next) => {
  if (error.status) {
    response.status(error.status).json({message: error.message});
  } else {
    next(error);
  }
};

/** The server of the loopback media store. Like the emulators, it keeps its data in memory. */
export const createMediaRouter = ({
  auth,
  firestore,
}: Pick<Dependencies, 'auth' | 'firestore'>): Router => {
  const filesByKey = new Map<string, StoredFile>();
  const requestsByLinkId = new Map<string, KeyRequest>();

  const authenticateRequest = async (request: Request): Promise<KeyRequest> => {
    const idToken = request.get('Authorization')?.replace('Bearer ', '') ?? '';
    const claims = await auth.verifyIdToken(idToken).catch(() => null);
    if (!claims?.memberId) {
      throw new HttpError(401, 'The Authorization header has no valid ID token of a member');
    }
    return {uid: claims.uid, memberId: claims.memberId, key: String(request.query.key)};
  };

  const requireAccess = async (
    {uid, memberId, key}: KeyRequest,
    action: MediaAction,
  ): Promise<MediaKeyParts> => {
    const keyParts = parseMediaKey(key);
    if (!keyParts) {
      throw new HttpError(400, 'Parameter key is malformed');
    }
    const reads = new ChangeSet(firestore);
    const member = await reads.get(MEMBERS, memberId);
    if (member?.status !== 'active' || member.authUserId !== uid) {
      throw new HttpError(403, `Member ${memberId} is not active`);
    }
    const file = filesByKey.get(key);
    const isOwner = !file || file.uploadedBy === memberId;
    const access = await getMediaAccess(keyParts, {member, isOwner, reads});
    if (!access[action]) {
      throw new HttpError(403, `Member ${memberId} may not ${action} this key`);
    }
    return keyParts;
  };

  const requireFile = (key: string): StoredFile => {
    const file = filesByKey.get(key);
    if (!file) {
      throw new HttpError(404, 'No file is stored under this key');
    }
    return file;
  };

  const router = express.Router();
  const readBody = express.raw({type: () => true, limit: MAX_FILE_BYTES});

  router.put('/file', readBody, async (request, response) => {
    const keyRequest = await authenticateRequest(request);
    const {mime} = await requireAccess(keyRequest, 'put');
    if (!request.is(mime)) {
      throw new HttpError(400, `Expected a body with Content-Type ${mime}`);
    }
    if (!filesByKey.has(keyRequest.key)) {
      filesByKey.set(keyRequest.key, {bytes: request.body, uploadedBy: keyRequest.memberId});
    }
    response.sendStatus(204);
  });

  router.delete('/file', async (request, response) => {
    const keyRequest = await authenticateRequest(request);
    await requireAccess(keyRequest, 'remove');
    filesByKey.delete(keyRequest.key);
    response.sendStatus(204);
  });

  router.post('/links', async (request, response) => {
    const keyRequest = await authenticateRequest(request);
    const {mime} = await requireAccess(keyRequest, 'read');
    requireFile(keyRequest.key);
    const linkId = `${randomUUID()}.${EXTENSIONS_BY_MIME[mime]}`;
    requestsByLinkId.set(linkId, keyRequest);
    setTimeout(() => requestsByLinkId.delete(linkId), LINK_LIFETIME_MS).unref();
    response.json({linkId});
  });

  router.get('/links/:linkId', async (request, response) => {
    const keyRequest = requestsByLinkId.get(request.params.linkId);
    if (!keyRequest) {
      throw new HttpError(404, 'The link is unknown or has expired');
    }
    // Checked again, so that a link stops working as soon as its member loses the right.
    const {mime} = await requireAccess(keyRequest, 'read');
    response.type(mime).set('Cache-Control', 'private, no-cache');
    response.send(requireFile(keyRequest.key).bytes);
  });

  return router.use(sendError);
};
