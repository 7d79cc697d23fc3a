export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const addMilliseconds = (instant: Date, milliseconds: number): Date =>
  new Date(instant.getTime() + milliseconds);

export const getElapsedMs = (from: Date, to: Date): number => to.getTime() - from.getTime();

export const floorInstant = (instant: Date, stepMs: number): Date =>
  new Date(Math.floor(instant.getTime() / stepMs) * stepMs);
