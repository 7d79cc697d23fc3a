import {SECOND_MS} from '../../../domain/time/duration';

/** For example "1:05". */
export const formatClipTime = (milliseconds: number): string => {
  const seconds = Math.floor(milliseconds / SECOND_MS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
};
