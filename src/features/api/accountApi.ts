import {EmailAuthProvider, reauthenticateWithCredential} from 'firebase/auth';

import {deleteAccountCall} from '../../../domain/account/calls';
import {getRefusalReason, Refusal} from '../../../domain/calls/refusal';
import type {Backend} from '../../shared/ports/services';
import {runAuthRequest, setPassword, signOut} from './authApi';
import {callFunction} from './callFunction';

const reauthenticate = async ({auth}: Backend, currentPassword: string): Promise<void> => {
  const user = auth.currentUser;
  if (!user?.email) {
    throw new Refusal('unauthenticated', 'signedOut');
  }
  const credential = EmailAuthProvider.credential(user.email, currentPassword);
  try {
    await runAuthRequest(reauthenticateWithCredential(user, credential));
  } catch (error) {
    if (getRefusalReason(error) === 'wrongCredentials') {
      throw new Refusal('unauthenticated', 'wrongPassword', {field: 'currentPassword'});
    }
    throw error;
  }
};

export const changePassword = async (
  backend: Backend,
  {currentPassword, password}: {currentPassword: string; password: string},
): Promise<void> => {
  await reauthenticate(backend, currentPassword);
  await setPassword(backend, password);
};

export const deleteAccount = async (backend: Backend, currentPassword: string): Promise<void> => {
  await reauthenticate(backend, currentPassword);
  await callFunction(backend, deleteAccountCall, {});
  await signOut(backend);
};
