import {EXTENSIONS_BY_MIME, type MediaKind, type MediaMime, MIMES_BY_KIND} from './mediaFile';

export type ResidentMediaScope = {
  facilityId: string;
  residentId: string;
  kind: 'profile' | 'photo' | 'result';
};

export type ConversationMediaScope = {
  facilityId: string;
  conversationId: string;
  kind: 'photo' | 'voice';
};

/** What a file belongs to, which decides who may read it. */
export type MediaScope = ResidentMediaScope | ConversationMediaScope;

/** `fileId` is 128 random bits in hexadecimal. A photo or result document has the same id. */
export type MediaKeyParts = MediaScope & {fileId: string; mime: MediaMime};

const KEY_PATTERN =
  /^([\w:-]{1,200})\/(\w+)\/([\w:-]{1,200})\/(profile|photo|result|voice)\/([0-9a-f]{32})\.(\w+)$/;

/** Returns `<facilityId>/<residents|conversations>/<id>/<kind>/<fileId>.<extension>`. */
export const buildMediaKey = (parts: MediaKeyParts): string => {
  const parentPath =
    'conversationId' in parts
      ? `conversations/${parts.conversationId}`
      : `residents/${parts.residentId}`;
  const fileName = `${parts.fileId}.${EXTENSIONS_BY_MIME[parts.mime]}`;
  return [parts.facilityId, parentPath, parts.kind, fileName].join('/');
};

/** The inverse of buildMediaKey. Returns null for a malformed key. */
export const parseMediaKey = (key: string): MediaKeyParts | null => {
  const [, facilityId, parent, parentId, kindName, fileId, extension] = KEY_PATTERN.exec(key) ?? [];
  if (!facilityId || !parentId || !fileId) {
    return null;
  }
  const kind = kindName as MediaKind;
  const mime = MIMES_BY_KIND[kind].find(candidate => EXTENSIONS_BY_MIME[candidate] === extension);
  if (mime && parent === 'residents' && kind !== 'voice') {
    return {facilityId, residentId: parentId, kind, fileId, mime};
  }
  if (mime && parent === 'conversations' && (kind === 'photo' || kind === 'voice')) {
    return {facilityId, conversationId: parentId, kind, fileId, mime};
  }
  return null;
};

export const getMediaFileName = (key: string): string => key.slice(key.lastIndexOf('/') + 1);
