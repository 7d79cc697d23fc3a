import type {Member} from '../../../domain/members/member';
import {DEVICE_TOKENS} from '../../../domain/notifications/deviceToken';
import {queryDeviceTokens} from '../../../domain/notifications/queries';
import type {ChangeSet} from '../store/changeSet';

export const removeDeviceTokens = async (
  changes: ChangeSet,
  {id, facilityId}: Member,
): Promise<void> => {
  for (const device of await changes.list(queryDeviceTokens({facilityId, memberIds: [id]}))) {
    changes.remove(DEVICE_TOKENS, device.id);
  }
};
