import {isEqual, noop} from 'es-toolkit';
import type {User} from 'firebase/auth';

import {buildClaims, type Member} from '../../../domain/members/member';
import {SECOND_MS} from '../../../domain/time/duration';
import type {Services} from '../../shared/ports/services';
import {signOut, subscribeToAccount} from '../api/authApi';
import {type Membership, type Session, setSession} from '../redux/sessionSlice';
import type {AppStore} from '../redux/store';
import {loadMembership, storeMembership} from './sessionCache';
import {watchMembership} from './watchMembership';

const RETRY_DELAY_MS = 3 * SECOND_MS;

/** Derives the session state from the signed-in account and its live member document. */
export class SessionController {
  private user: User | null = null;
  private wasDeactivated = false;
  private stopWatching: () => void = noop;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly services: Pick<Services, 'backend' | 'storage'>,
    private readonly store: AppStore,
    /** Removes all that was cached under the previous access rights. */
    private readonly clearLocalData: () => Promise<void>,
  ) {}

  /** Returns a function that stops the controller. */
  start(): () => void {
    const unsubscribe = subscribeToAccount(this.services.backend, user => this.handleAccount(user));
    return () => {
      unsubscribe();
      this.stopWatch();
    };
  }

  /** Reads the member document again, as after a refusal that suggests a change of access. */
  recheckMembership(): void {
    if (this.user && this.store.getState().session.status === 'ready') {
      this.startWatch(this.user);
    }
  }

  private async handleAccount(user: User | null): Promise<void> {
    this.user = user;
    this.stopWatch();
    if (!user) {
      await this.endSession({status: 'signedOut', wasDeactivated: this.wasDeactivated});
      return;
    }

    this.wasDeactivated = false;
    this.store.dispatch(setSession({status: 'loading'}));
    const stored = await loadMembership(this.services.storage).catch(() => null);
    const ownMembership = stored?.member.authUserId === user.uid ? stored : null;
    if (!ownMembership) {
      await this.clearLocalData();
    }
    if (user !== this.user) {
      return;
    }
    if (ownMembership) {
      this.store.dispatch(setSession({status: 'ready', ...ownMembership}));
    }
    this.startWatch(user);
  }

  private startWatch(user: User): void {
    this.stopWatch();
    this.stopWatching = watchMembership(this.services.backend, user, {
      onMember: member => this.handleMember(user, member),
      onMembership: membership => this.handleMembership(membership),
      onDisconnected: () => this.reportUnreachable(),
      onError: () => {
        this.reportUnreachable();
        clearTimeout(this.retryTimer);
        this.retryTimer = setTimeout(() => this.startWatch(user), RETRY_DELAY_MS);
      },
    });
  }

  private stopWatch(): void {
    clearTimeout(this.retryTimer);
    this.stopWatching();
  }

  private handleMember(user: User, member: Member | null): void {
    const {session} = this.store.getState();
    if (!member) {
      this.endSession({status: 'noFacility', email: user.email ?? ''});
    } else if (member.status !== 'active') {
      this.wasDeactivated = true;
      signOut(this.services.backend);
    } else if (
      session.status === 'ready' &&
      !isEqual(buildClaims(session.member), buildClaims(member))
    ) {
      this.endSession({status: 'loading'});
    }
  }

  private handleMembership(membership: Membership): void {
    const session: Session = {status: 'ready', ...membership};
    if (!isEqual(session, this.store.getState().session)) {
      this.store.dispatch(setSession(session));
      // Without the stored copy the app still works, but needs a network to start.
      storeMembership(this.services.storage, membership).catch(noop);
    }
  }

  private reportUnreachable(): void {
    if (this.store.getState().session.status === 'loading') {
      this.store.dispatch(setSession({status: 'unreachable'}));
    }
  }

  private endSession(next: Session): Promise<void> {
    this.store.dispatch(setSession(next));
    return this.clearLocalData();
  }
}
