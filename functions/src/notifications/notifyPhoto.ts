import {queryActiveRelatives} from '../../../domain/messages/queries';
import {type Photo, PHOTOS} from '../../../domain/photos/photo';
import {MINUTE_MS} from '../../../domain/time/duration';
import {ChangeSet} from '../store/changeSet';
import type {Trigger} from '../triggers/trigger';
import {acquirePushPermit} from './pushThrottle';
import {sendPush} from './sendPush';

/** Staff upload the photos of one occasion in a row. */
const THROTTLE_INTERVAL_MS = 15 * MINUTE_MS;

export const notifyPhoto: Trigger<Photo> = {
  name: 'notifyPhoto',
  collection: PHOTOS,
  run: async ({facilityId, residentId}, dependencies) => {
    if (!(await acquirePushPermit(dependencies, `photos_${residentId}`, THROTTLE_INTERVAL_MS))) {
      return;
    }
    const relatives = await new ChangeSet(dependencies.firestore).list(
      queryActiveRelatives({facilityId, residentId}),
    );
    await sendPush(dependencies, {
      facilityId,
      memberIds: relatives.map(member => member.id),
      category: 'photos',
      path: `photos?residentId=${residentId}`,
    });
  },
};
