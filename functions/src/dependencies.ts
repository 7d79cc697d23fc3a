import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';
import type {Messaging} from 'firebase-admin/messaging';
import type {Expression} from 'firebase-functions/params';

import type {SignInLinkSender} from './members/signInLinkSender';

/** What an entry point hands to the server. */
export type Dependencies = {
  region: string | Expression<string>;
  auth: Auth;
  firestore: Firestore;
  clock: {getNow: () => Date};
  sendSignInLink: SignInLinkSender;
  pushSender: Pick<Messaging, 'sendEach'>;
};
