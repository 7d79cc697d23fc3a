import {randomBytes} from 'node:crypto';

import type {MediaFile} from '../../domain/media/mediaFile';
import {buildMediaKey, type MediaScope} from '../../domain/media/mediaKey';
import {setResidentPhotoCall} from '../../domain/photos/calls';
import {type Photo, PHOTOS} from '../../domain/photos/photo';
import {RESULT_FILES, type ResultFile} from '../../domain/results/resultFile';
import type {MediaStore} from '../../src/shared/ports/mediaStore';
import type {DirectServer, MemberCaller} from '../backend/directServer';
import {getOrigin} from '../backend/environment';
import {DEMO_PASSWORD} from '../demo/logins';
import {API_KEY} from '../settings';
import {createHttpMediaStore} from './httpMediaStore';

type ResidentUpload = {uploader: MemberCaller; residentId: string; file: MediaFile};

export const fetchIdToken = async (email: string): Promise<string> => {
  const path = `identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=${API_KEY}`;
  const response = await fetch(`${getOrigin('auth')}/${path}`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({email, password: DEMO_PASSWORD, returnSecureToken: true}),
  });
  const {idToken} = (await response.json()) as {idToken: string};
  return idToken;
};

/** The dev server's store as `member` sees it. Their account must be in the default project. */
export const openMediaStore = async ({email}: Pick<MemberCaller, 'email'>): Promise<MediaStore> => {
  const idToken = await fetchIdToken(email);
  return createHttpMediaStore(getOrigin('devServer'), async () => idToken);
};

export const storeFile = async (
  member: MemberCaller,
  scope: MediaScope,
  {bytes, mime}: MediaFile,
): Promise<{fileId: string; key: string}> => {
  const fileId = randomBytes(16).toString('hex');
  const key = buildMediaKey({...scope, fileId, mime});
  const store = await openMediaStore(member);
  await store.put(key, bytes, mime);
  return {fileId, key};
};

const storeResidentFile = async (
  server: DirectServer,
  kind: 'profile' | 'photo' | 'result',
  {uploader, residentId, file}: ResidentUpload,
) => {
  const {facilityId, memberId} = uploader;
  const createdAt = server.getNow();
  const {fileId, key} = await storeFile(uploader, {facilityId, residentId, kind}, file);
  return {id: fileId, facilityId, residentId, fileKey: key, uploadedBy: memberId, createdAt};
};

/** Adds a photo as the app would, but timed by the clock of `server`. */
export const uploadPhoto = async (
  server: DirectServer,
  upload: ResidentUpload,
  caption: string | null,
): Promise<Photo> => {
  const photo = {...(await storeResidentFile(server, 'photo', upload)), caption};
  await server.dependencies.firestore.collection(PHOTOS.path).doc(photo.id).set(photo);
  return photo;
};

/** Adds a result as the app would, but timed by the clock of `server`. */
export const uploadResult = async (
  server: DirectServer,
  upload: ResidentUpload,
  details: Pick<ResultFile, 'kind' | 'title' | 'resultDate'>,
): Promise<ResultFile> => {
  const result = {
    ...(await storeResidentFile(server, 'result', upload)),
    ...details,
    mime: upload.file.mime,
    sharedWithFamily: false,
  };
  await server.dependencies.firestore.collection(RESULT_FILES.path).doc(result.id).set(result);
  return result;
};

/** Returns the photo's key. */
export const uploadProfilePhoto = async (
  server: DirectServer,
  upload: ResidentUpload,
): Promise<string> => {
  const {residentId, fileKey} = await storeResidentFile(server, 'profile', upload);
  await server.call(upload.uploader, setResidentPhotoCall, {residentId, photoKey: fileKey});
  return fileKey;
};
