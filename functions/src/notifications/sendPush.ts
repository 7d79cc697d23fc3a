import {chunk} from 'es-toolkit';

import {DEVICE_TOKENS, type DeviceToken} from '../../../domain/notifications/deviceToken';
import {isCategoryEnabled, PREFERENCES} from '../../../domain/notifications/preferences';
import {queryDeviceTokens} from '../../../domain/notifications/queries';
import {type FacilityScope, MAX_IN_FILTER_SIZE} from '../../../domain/store/query';
import type {Dependencies} from '../dependencies';
import {logFailure} from '../logFailure';
import {ChangeSet} from '../store/changeSet';
import {buildPushMessage, type PushSubject} from './buildPushMessage';

/** The limit of Messaging.sendEach. */
const MAX_BATCH_SIZE = 500;

const DEAD_TOKEN_CODES = [
  'messaging/registration-token-not-registered',
  'messaging/invalid-registration-token',
];

type Push = PushSubject & FacilityScope & {memberIds: string[]};

const listEnabledDevices = async (changes: ChangeSet, push: Push): Promise<DeviceToken[]> => {
  const {facilityId, category} = push;
  const deviceLists = await Promise.all(
    chunk(push.memberIds, MAX_IN_FILTER_SIZE).map(memberIds =>
      changes.list(queryDeviceTokens({facilityId, memberIds})),
    ),
  );
  const devices = deviceLists.flat();
  const preferences = await Promise.all(
    devices.map(device => changes.get(PREFERENCES, device.memberId)),
  );
  return devices.filter((_, index) => isCategoryEnabled(preferences[index] ?? null, category));
};

/** Pushes to each device of the members who have the category on, and drops dead tokens. */
export const sendPush = async (
  {firestore, pushSender}: Dependencies,
  push: Push,
): Promise<void> => {
  const changes = new ChangeSet(firestore);
  for (const devices of chunk(await listEnabledDevices(changes, push), MAX_BATCH_SIZE)) {
    const {responses} = await pushSender.sendEach(
      devices.map(device => buildPushMessage(device, push)),
    );
    for (const [index, device] of devices.entries()) {
      const error = responses[index]?.error;
      if (error && DEAD_TOKEN_CODES.includes(error.code)) {
        changes.remove(DEVICE_TOKENS, device.id);
      } else if (error) {
        logFailure('sendPush', error);
      }
    }
  }
  await changes.commit([]);
};
