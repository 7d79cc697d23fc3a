import {type FirebaseOptions, initializeApp} from 'firebase/app';
import {initializeAuth, type Persistence} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore';
import {getFunctions} from 'firebase/functions';

import {buildSignInLinkSettings} from '../../../domain/members/signInLink';
import type {Backend} from '../../shared/ports/services';

export type BackendSettings = {firebase: FirebaseOptions; region: string; linkDomain: string};

export const createBackend = (
  {firebase, region, linkDomain}: BackendSettings,
  persistence: Persistence,
): Backend => {
  const app = initializeApp(firebase);
  return {
    auth: initializeAuth(app, {persistence}),
    firestore: getFirestore(app),
    functions: getFunctions(app, region),
    signInLinkSettings: buildSignInLinkSettings(linkDomain),
  };
};
