import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {initializeFirestore} from 'firebase-admin/firestore';
import {getMessaging} from 'firebase-admin/messaging';
import {defineString} from 'firebase-functions/params';

import {createFunctions} from './createFunctions';
import {createSignInLinkSender} from './members/signInLinkSender';

const region = defineString('LAYLAK_REGION');
const apiKey = defineString('LAYLAK_API_KEY');
const linkDomain = defineString('LAYLAK_LINK_DOMAIN');

const app = initializeApp();

// Firebase reads the functions from the module's top-level exports.
module.exports = createFunctions({
  region,
  auth: getAuth(app),
  firestore: initializeFirestore(app),
  clock: {getNow: () => new Date()},
  pushSender: getMessaging(app),
  sendSignInLink: createSignInLinkSender(() => ({
    apiOrigin: 'https://identitytoolkit.googleapis.com',
    apiKey: apiKey.value(),
    linkDomain: linkDomain.value(),
  })),
});
