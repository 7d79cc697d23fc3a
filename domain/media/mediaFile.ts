import {Refusal} from '../calls/refusal';
import {MINUTE_MS} from '../time/duration';

export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_PHOTO_EDGE_PIXELS = 2048;
/** Lists show dozens of profile photos at once, so these are stored smaller. */
export const MAX_PROFILE_PHOTO_EDGE_PIXELS = 512;
export const MAX_VOICE_DURATION_MS = 2 * MINUTE_MS;

export const EXTENSIONS_BY_MIME = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'application/pdf': 'pdf',
  'audio/mp4': 'm4a',
  'audio/webm': 'webm',
} as const;

export type MediaMime = keyof typeof EXTENSIONS_BY_MIME;

export type MediaKind = 'profile' | 'photo' | 'result' | 'voice';

export type MediaFile = {bytes: Uint8Array; mime: MediaMime};

export const MIMES_BY_KIND: Record<MediaKind, readonly MediaMime[]> = {
  profile: ['image/jpeg', 'image/png'],
  photo: ['image/jpeg', 'image/png'],
  result: ['application/pdf', 'image/jpeg', 'image/png'],
  voice: ['audio/mp4', 'audio/webm'],
};

/** PDF readers accept the signature anywhere in this many leading bytes. */
const HEADER_LENGTH = 1024;

/** Identifies an image or PDF by its signature, since a file's name and declared type can lie. */
export const detectMime = (bytes: Uint8Array): MediaMime | null => {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_LENGTH));
  if (header.startsWith('\xFF\xD8\xFF')) {
    return 'image/jpeg';
  }
  if (header.startsWith('\x89PNG')) {
    return 'image/png';
  }
  return header.includes('%PDF-') ? 'application/pdf' : null;
};

export const requireAllowedSize = (byteCount: number): void => {
  if (byteCount > MAX_FILE_BYTES) {
    throw new Refusal('invalid-argument', 'mediaTooLarge');
  }
};

/** Throws a Refusal unless `file` may be stored as `kind`. */
export const requireAllowedFile = (kind: MediaKind, file: MediaFile): void => {
  requireAllowedSize(file.bytes.length);
  if (file.bytes.length === 0) {
    throw new Refusal('invalid-argument', 'mediaUnreadable');
  }
  if (!MIMES_BY_KIND[kind].includes(file.mime)) {
    throw new Refusal('invalid-argument', 'mediaWrongType');
  }
};

/** Throws a Refusal unless `bytes` are a PDF within the size limit. */
export const parsePdfFile = (bytes: Uint8Array): MediaFile => {
  requireAllowedSize(bytes.length);
  if (detectMime(bytes) !== 'application/pdf') {
    throw new Refusal('invalid-argument', 'mediaNotPdf');
  }
  return {bytes, mime: 'application/pdf'};
};
