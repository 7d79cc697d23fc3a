export type RefusalCode =
  | 'unauthenticated'
  | 'permission-denied'
  | 'invalid-argument'
  | 'aborted'
  | 'failed-precondition'
  | 'resource-exhausted'
  | 'unavailable';

export type RefusalDetails = {field?: string; [name: string]: unknown};

/** An expected failure. `reason` is a stable code that the app translates. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly reason: string;
  readonly details: RefusalDetails;

  constructor(code: RefusalCode, reason: string, details: RefusalDetails = {}) {
    super(`${code}: ${reason}${details.field ? ` (field ${details.field})` : ''}`);
    this.code = code;
    this.reason = reason;
    this.details = details;
  }
}

export const getRefusalReason = (error: unknown): string =>
  error instanceof Refusal ? error.reason : 'unknown';
