import {FirebaseError} from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  isSignInWithEmailLink,
  onAuthStateChanged,
  sendPasswordResetEmail,
  sendSignInLinkToEmail,
  signInWithEmailAndPassword,
  signInWithEmailLink,
  updatePassword,
  type User,
} from 'firebase/auth';

import {Refusal} from '../../../domain/calls/refusal';
import type {Backend} from '../../shared/ports/services';

type Credentials = {email: string; password: string};

const REFUSALS_BY_AUTH_CODE: Record<string, {reason: string; field?: string}> = {
  'auth/invalid-credential': {reason: 'wrongCredentials'},
  'auth/wrong-password': {reason: 'wrongCredentials'},
  'auth/user-not-found': {reason: 'wrongCredentials'},
  'auth/user-disabled': {reason: 'notMember'},
  'auth/email-already-in-use': {reason: 'emailInUse', field: 'email'},
  'auth/invalid-email': {reason: 'invalidEmail', field: 'email'},
  'auth/weak-password': {reason: 'weakPassword', field: 'password'},
  'auth/password-does-not-meet-requirements': {reason: 'weakPassword', field: 'password'},
  'auth/expired-action-code': {reason: 'linkExpired'},
  'auth/invalid-action-code': {reason: 'linkExpired'},
  'auth/too-many-requests': {reason: 'rateLimited'},
  'auth/quota-exceeded': {reason: 'rateLimited'},
  'auth/network-request-failed': {reason: 'network'},
};

/** Awaits a Firebase Authentication request, and throws its failure as a Refusal. */
export const runAuthRequest = async <Result>(request: Promise<Result>): Promise<Result> => {
  try {
    return await request;
  } catch (error) {
    const refusal = error instanceof FirebaseError ? REFUSALS_BY_AUTH_CODE[error.code] : undefined;
    throw new Refusal('unauthenticated', refusal?.reason ?? 'unknown', {field: refusal?.field});
  }
};

export const subscribeToAccount = (
  {auth}: Backend,
  listener: (user: User | null) => void,
): (() => void) => onAuthStateChanged(auth, listener);

export const signIn = async ({auth}: Backend, {email, password}: Credentials): Promise<void> => {
  await runAuthRequest(signInWithEmailAndPassword(auth, email.trim(), password));
};

export const signUp = async ({auth}: Backend, {email, password}: Credentials): Promise<void> => {
  await runAuthRequest(createUserWithEmailAndPassword(auth, email.trim(), password));
};

export const signOut = ({auth}: Backend): Promise<void> => auth.signOut();

export const setMailLanguage = ({auth}: Backend, language: string): void => {
  auth.languageCode = language;
};

/** Succeeds for an unknown address too, so that it does not reveal who has an account. */
export const sendPasswordReset = async ({auth}: Backend, email: string): Promise<void> => {
  await runAuthRequest(sendPasswordResetEmail(auth, email.trim())).catch((error: Refusal) => {
    if (error.reason !== 'wrongCredentials') {
      throw error;
    }
  });
};

export const sendSignInLink = ({auth, signInLinkSettings}: Backend, email: string): Promise<void> =>
  runAuthRequest(sendSignInLinkToEmail(auth, email.trim(), signInLinkSettings));

export const isSignInLink = ({auth}: Backend, url: string): boolean =>
  isSignInWithEmailLink(auth, url);

/** Signing in with a link also verifies the address. */
export const signInWithLink = async (
  {auth}: Backend,
  email: string,
  url: string,
): Promise<void> => {
  await runAuthRequest(signInWithEmailLink(auth, email.trim().toLowerCase(), url));
};

export const setPassword = async ({auth}: Backend, password: string): Promise<void> => {
  if (!auth.currentUser) {
    throw new Refusal('unauthenticated', 'signedOut');
  }
  await runAuthRequest(updatePassword(auth.currentUser, password));
};
