import type {z} from 'zod';

import type {Role} from '../../domain/access/rights';
import type {Call} from '../../domain/calls/call';
import {createFacilityCall} from '../../domain/facility/calls';
import {acceptInviteCall, inviteMemberCall} from '../../domain/members/calls';
import type {MemberClaims} from '../../domain/members/member';
import type {Collection, StoredDocument} from '../../domain/store/collection';
import type {Query} from '../../domain/store/query';
import type {Language} from '../../domain/text/language';
import type {Caller} from '../../functions/src/calls/handler';
import type {Dependencies} from '../../functions/src/dependencies';
import {HANDLERS} from '../../functions/src/handlers';
import {runScheduledJob} from '../../functions/src/job/runScheduledJob';
import {ChangeSet} from '../../functions/src/store/changeSet';
import {DEMO_PASSWORD} from '../demo/logins';
import {createDevDependencies} from './createDevDependencies';

export type MemberCaller = Caller & MemberClaims & {email: string};

export type NewMember = {
  email: string;
  displayName: string;
  role: Role;
  language?: Language;
  residentIds?: string[];
};

/**
 * Runs the real handlers in this process against the emulators, with a clock of its own.
 * The demo home, the tests and the benchmarks build their data through it.
 */
export class DirectServer {
  readonly dependencies: Dependencies;
  /** Addresses that a sign-in link would have gone to. */
  readonly signInLinkRecipients: string[] = [];
  private now = new Date();

  constructor(projectId?: string) {
    this.dependencies = {
      ...createDevDependencies(projectId),
      clock: {getNow: () => this.now},
      sendSignInLink: async email => {
        this.signInLinkRecipients.push(email);
      },
    };
  }

  getNow(): Date {
    return this.now;
  }

  setNow(now: Date): void {
    this.now = now;
  }

  runJob(): Promise<void> {
    return runScheduledJob(this.dependencies);
  }

  async call<Input extends z.ZodType, Output extends z.ZodType>(
    caller: Caller | undefined,
    call: Call<Input, Output>,
    input: z.input<Input>,
  ): Promise<z.output<Output>> {
    const handler = HANDLERS.find(candidate => candidate.call.name === call.name);
    if (!handler) {
      throw new Error(`No handler is registered for call ${call.name}`);
    }
    const data: unknown = JSON.parse(JSON.stringify(input));
    return (await handler.run(data, caller, this.dependencies)) as z.output<Output>;
  }

  get<T extends StoredDocument>(collection: Collection<T>, id: string): Promise<T | null> {
    return new ChangeSet(this.dependencies.firestore).get(collection, id);
  }

  list<T extends StoredDocument>(query: Query<T>): Promise<T[]> {
    return new ChangeSet(this.dependencies.firestore).list(query);
  }

  async createAccount(email: string): Promise<Caller> {
    const user = await this.dependencies.auth.createUser({
      email,
      password: DEMO_PASSWORD,
      emailVerified: true,
    });
    return {uid: user.uid, email, email_verified: true};
  }

  /** Creates an account and its facility. Returns the admin. */
  async createFacility(
    email: string,
    input: z.input<typeof createFacilityCall.input>,
  ): Promise<MemberCaller> {
    const account = await this.createAccount(email);
    await this.call(account, createFacilityCall, input);
    return this.refreshClaims(account);
  }

  /** Invites a member, creates their account and accepts the invitation. */
  async addMember(admin: Caller, member: NewMember): Promise<MemberCaller> {
    const {memberId} = await this.call(admin, inviteMemberCall, member);
    const account = await this.createAccount(member.email);
    await this.call(account, acceptInviteCall, {memberId});
    return this.refreshClaims(account);
  }

  async refreshClaims(caller: Caller): Promise<MemberCaller> {
    const {customClaims} = await this.dependencies.auth.getUser(caller.uid);
    return {...caller, ...customClaims} as MemberCaller;
  }

  close(): Promise<void> {
    return this.dependencies.firestore.terminate();
  }
}
