import {setTimeout as sleep} from 'node:timers/promises';

import {GrpcStatus} from 'firebase-admin/firestore';

import {AUDIT_EVENTS, type AuditSubject} from '../../../domain/audit/auditEvent';
import {Refusal} from '../../../domain/calls/refusal';
import type {Facility} from '../../../domain/facility/facility';
import type {Member} from '../../../domain/members/member';
import type {Collection, FacilityDocument} from '../../../domain/store/collection';
import type {FacilityScope} from '../../../domain/store/query';
import {describeChange} from '../audit/describeChange';
import type {Dependencies} from '../dependencies';
import {ChangeSet} from './changeSet';

const MAX_ATTEMPTS = 25;
const BASE_RETRY_DELAY_MS = 10;
const MAX_RETRY_DELAY_MS = 1500;

const CONFLICT_CODES: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

export type Actor = Pick<Member, 'id' | 'displayName'>;

/** One atomic commit with its audit events. */
export type Operation = {
  changes: ChangeSet;
  now: Date;
  /** Audits an event that changes no document, such as an export. */
  recordAudit: (subject: AuditSubject & FacilityScope) => void;
  /** Names the actor when the operation itself creates or activates their member document. */
  setActor: (actor: Actor) => void;
  /** Defers a side effect outside Firestore until the commit has succeeded. */
  runAfterCommit: (effect: () => Promise<unknown>) => void;
};

export type FacilityOperation = Operation & {facility: Facility};

export type AuditSource = {action: string; actor: Actor | null};

const isConflict = (error: unknown): boolean =>
  CONFLICT_CODES.includes((error as {code?: unknown}).code);

/** Runs `body` and commits what it staged. After a write conflict, `body` runs again. */
export const runOperation = async <Result>(
  {firestore, clock}: Dependencies,
  source: AuditSource,
  body: (operation: Operation) => Promise<Result>,
): Promise<Result> => {
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
    const changes = new ChangeSet(firestore);
    const now = clock.getNow();
    const subjects: (AuditSubject & FacilityScope)[] = [];
    const effects: (() => Promise<unknown>)[] = [];
    let {actor} = source;

    const result = await body({
      changes,
      now,
      recordAudit: subject => subjects.push(subject),
      runAfterCommit: effect => effects.push(effect),
      setActor: newActor => {
        actor = newActor;
      },
    });

    const auditEvents = [...subjects, ...changes.listChanges().flatMap(describeChange)].map(
      subject => ({
        ...subject,
        id: changes.createId(AUDIT_EVENTS),
        action: source.action,
        memberId: actor?.id ?? null,
        memberName: actor?.displayName ?? null,
        at: now,
      }),
    );

    try {
      await changes.commit(auditEvents);
    } catch (error) {
      if (!isConflict(error)) {
        throw error;
      }
      await sleep(Math.random() * Math.min(BASE_RETRY_DELAY_MS * 2 ** attempt, MAX_RETRY_DELAY_MS));
      continue;
    }
    await Promise.all(effects.map(effect => effect()));
    return result;
  }
  throw new Refusal('unavailable', 'busy');
};

/** Loads a document of the operation's facility. Another facility's reads as a missing one. */
export const requireDocument = async <T extends FacilityDocument>(
  {changes, facility}: FacilityOperation,
  collection: Collection<T>,
  id: string,
): Promise<T> => {
  const document = await changes.get(collection, id);
  if (document?.facilityId !== facility.id) {
    throw new Refusal('permission-denied', 'notFound');
  }
  return document;
};
