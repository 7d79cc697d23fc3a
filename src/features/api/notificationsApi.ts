import {deleteDoc, doc, setDoc} from 'firebase/firestore';

import {
  DEVICE_TOKENS,
  type DeviceToken,
  getDeviceTokenId,
} from '../../../domain/notifications/deviceToken';
import {PREFERENCES, type Preferences} from '../../../domain/notifications/preferences';
import {queryPreferences} from '../../../domain/notifications/queries';
import type {Backend} from '../../shared/ports/services';
import {useMember} from '../session/useSession';
import {type LiveData, useLiveQuery} from './live/useLive';

/** `data` is null until the member first changes a toggle. */
export const usePreferences = (): LiveData<Preferences | null> => {
  const {facilityId, id: memberId} = useMember();
  const live = useLiveQuery(queryPreferences({facilityId, memberId}));
  return {...live, data: live.data && (live.data[0] ?? null)};
};

/** Leaves the toggles that `preferences` omits as they are. */
export const savePreferences = (
  {firestore}: Backend,
  preferences: Omit<Preferences, 'id'>,
): Promise<void> =>
  setDoc(doc(firestore, PREFERENCES.path, preferences.memberId), preferences, {merge: true});

export const saveDeviceToken = (
  {firestore}: Backend,
  device: Omit<DeviceToken, 'id'>,
): Promise<void> => setDoc(doc(firestore, DEVICE_TOKENS.path, getDeviceTokenId(device)), device);

export const removeDeviceToken = (
  {firestore}: Backend,
  device: Pick<DeviceToken, 'memberId' | 'token'>,
): Promise<void> => deleteDoc(doc(firestore, DEVICE_TOKENS.path, getDeviceTokenId(device)));
