import * as logger from 'firebase-functions/logger';

/** Logs an error's type, code and stack frames. The message is omitted: it can quote clinical data. */
export const logFailure = (source: string, error: unknown): void => {
  const {name, code, stack} = error as {name?: string; code?: unknown; stack?: string};
  const frames = stack?.split('\n').filter(line => /^\s+at .*:\d+:\d+\)?$/.test(line));
  logger.error(`${source} failed`, {name, code, frames});
};
