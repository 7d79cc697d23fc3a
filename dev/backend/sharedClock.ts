// The offset lives in a file because each emulated function runs in a process of its own.
import {readFileSync, renameSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {PORTS} from './environment';

const OFFSET_PATH = join(tmpdir(), `laylak-clock-${PORTS.functions}`);

export const getClockOffsetMs = (): number => Number(readFileSync(OFFSET_PATH, 'utf8'));

/** Sets the time that server and app see, from which it keeps running. Null restores real time. */
export const setSharedClock = (now: Date | null): void => {
  const temporaryPath = `${OFFSET_PATH}.${process.pid}`;
  writeFileSync(temporaryPath, String(now ? now.getTime() - Date.now() : 0));
  renameSync(temporaryPath, OFFSET_PATH);
};

export const sharedClock = {getNow: (): Date => new Date(Date.now() + getClockOffsetMs())};
