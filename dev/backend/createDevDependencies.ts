import {randomUUID} from 'node:crypto';

import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';

import type {Dependencies} from '../../functions/src/dependencies';
import {createSignInLinkSender} from '../../functions/src/members/signInLinkSender';
import {API_KEY, LINK_DOMAIN, PROJECT_ID, REGION} from '../settings';
import {applyEmulatorEnvironment, getOrigin} from './environment';
import {inboxPushSender} from './inboxPushSender';
import {sharedClock} from './sharedClock';

export const createDevDependencies = (projectId: string = PROJECT_ID): Dependencies => {
  applyEmulatorEnvironment();
  const app = initializeApp({projectId}, randomUUID());
  return {
    region: REGION,
    auth: getAuth(app),
    firestore: getFirestore(app),
    clock: sharedClock,
    pushSender: inboxPushSender,
    sendSignInLink: createSignInLinkSender(() => ({
      apiOrigin: `${getOrigin('auth')}/identitytoolkit.googleapis.com`,
      apiKey: API_KEY,
      linkDomain: LINK_DOMAIN,
    })),
  };
};
