import {z} from 'zod';

import {hasRight, type Right} from '../../../domain/access/rights';
import {type Call, type MemberCall, parseInput} from '../../../domain/calls/call';
import {idField} from '../../../domain/calls/fields';
import {Refusal} from '../../../domain/calls/refusal';
import {FACILITIES, type Facility} from '../../../domain/facility/facility';
import {type Member, type MemberClaims, MEMBERS} from '../../../domain/members/member';
import type {Dependencies} from '../dependencies';
import {ChangeSet} from '../store/changeSet';
import {type FacilityOperation, type Operation, runOperation} from '../store/operation';
import {RECEIPTS} from '../store/receipts';
import {enforceRateLimit} from './rateLimit';

/** The verified contents of the caller's ID token. */
export type Caller = Partial<MemberClaims> & {
  uid: string;
  email?: string;
  email_verified?: boolean;
  /** When the token was issued, and when the user last authenticated, in epoch seconds. */
  iat?: number;
  auth_time?: number;
};

export type Handler = {
  call: Call;
  run: (data: unknown, caller: Caller | undefined, dependencies: Dependencies) => Promise<unknown>;
};

export type AccountContext = Operation & {caller: Caller; dependencies: Dependencies};

export type MemberContext = FacilityOperation & {
  member: Member;
  dependencies: Dependencies;
  /** Runs `body` as a commit of its own, for calls that write in several independent parts. */
  runSeparately: <Result>(body: (context: MemberContext) => Promise<Result>) => Promise<Result>;
};

const requestSchema = z.object({requestId: idField.optional()});

const requireCaller = (caller: Caller | undefined): Caller => {
  if (!caller) {
    throw new Refusal('unauthenticated', 'signedOut');
  }
  return caller;
};

export const requireRight = (member: Member, right: Right): void => {
  if (!hasRight(member.role, right)) {
    throw new Refusal('permission-denied', 'notAllowed');
  }
};

/** A revoked ID token stays valid for up to an hour, so the live member document decides. */
const loadMembership = async (
  caller: Caller,
  {firestore}: Dependencies,
): Promise<{member: Member; facility: Facility}> => {
  if (!caller.memberId || !caller.facilityId) {
    throw new Refusal('permission-denied', 'notMember');
  }
  const reads = new ChangeSet(firestore);
  const [member, facility] = await Promise.all([
    reads.get(MEMBERS, caller.memberId),
    reads.get(FACILITIES, caller.facilityId),
  ]);
  if (
    member?.status !== 'active' ||
    member.authUserId !== caller.uid ||
    member.facilityId !== facility?.id
  ) {
    throw new Refusal('permission-denied', 'notMember');
  }
  return {member, facility};
};

/** Returns the stored result if a request with this `receiptId` was already committed. */
const runOnce = async (
  {changes, now}: Operation,
  receiptId: string | null,
  body: () => Promise<unknown>,
): Promise<unknown> => {
  if (receiptId === null) {
    return body();
  }
  const receipt = await changes.get(RECEIPTS, receiptId);
  if (receipt) {
    return receipt.result;
  }
  const result = await body();
  // A call that writes nothing, such as a PDF export, is safe to repeat.
  if (changes.listChanges().length > 0) {
    changes.save(RECEIPTS, {id: receiptId, result, createdAt: now});
  }
  return result;
};

const getReceiptId = (call: Call, caller: Caller, data: unknown): string | null => {
  const {requestId} = parseInput(requestSchema, data ?? {});
  return requestId ? `${call.name}_${caller.uid}_${requestId}` : null;
};

/** Wraps `body` with the member check, right check, input parsing, idempotency and audit. */
export const handleMemberCall = <Input extends z.ZodType, Output extends z.ZodType>(
  call: MemberCall<Input, Output>,
  body: (input: z.output<Input>, context: MemberContext) => Promise<z.output<Output>>,
): Handler => ({
  call,
  run: async (data, token, dependencies) => {
    const caller = requireCaller(token);
    const {member, facility} = await loadMembership(caller, dependencies);
    requireRight(member, call.right);
    const input = parseInput(call.input, data ?? {});
    const receiptId = getReceiptId(call, caller, data);
    await enforceRateLimit(dependencies, call, facility.id);

    const runSeparately: MemberContext['runSeparately'] = separateBody =>
      runOperation(dependencies, {action: call.name, actor: member}, operation =>
        separateBody({...operation, member, facility, dependencies, runSeparately}),
      );
    return runSeparately(context => runOnce(context, receiptId, () => body(input, context)));
  },
});

/** Like handleMemberCall, for a signed-in account that need not be a member. */
export const handleAccountCall = <Input extends z.ZodType, Output extends z.ZodType>(
  call: Call<Input, Output>,
  body: (input: z.output<Input>, context: AccountContext) => Promise<z.output<Output>>,
): Handler => ({
  call,
  run: async (data, token, dependencies) => {
    const caller = requireCaller(token);
    const input = parseInput(call.input, data ?? {});
    const receiptId = getReceiptId(call, caller, data);
    return runOperation(dependencies, {action: call.name, actor: null}, operation =>
      runOnce(operation, receiptId, () => body(input, {...operation, caller, dependencies})),
    );
  },
});
