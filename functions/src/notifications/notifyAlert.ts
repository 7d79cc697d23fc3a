import {listRolesWithRight, type Role} from '../../../domain/access/rights';
import {type Alert, ALERTS} from '../../../domain/alerts/alert';
import {queryActiveMembersByRole} from '../../../domain/members/queries';
import {MINUTE_MS} from '../../../domain/time/duration';
import {ChangeSet} from '../store/changeSet';
import type {Trigger} from '../triggers/trigger';
import {acquirePushPermit} from './pushThrottle';
import {sendPush} from './sendPush';

/** Shorter than the scheduled job's period, so that every run's missed doses are pushed. */
const THROTTLE_INTERVAL_MS = 2 * MINUTE_MS;

/** The job, or a device that syncs a whole round, raises these for many residents at once. */
const BULK_ALERT_KINDS: Alert['kind'][] = ['missedDose', 'doubleDose', 'conflictingEntries'];

const getThrottleKey = ({facilityId, residentId, kind}: Alert): string =>
  `alerts_${facilityId}_${BULK_ALERT_KINDS.includes(kind) ? kind : residentId}`;

const listRecipientRoles = ({kind}: Alert): readonly Role[] =>
  kind === 'missedDose' ? ['nurse'] : listRolesWithRight('closeAlerts');

export const notifyAlert: Trigger<Alert> = {
  name: 'notifyAlert',
  collection: ALERTS,
  run: async (alert, dependencies) => {
    if (!(await acquirePushPermit(dependencies, getThrottleKey(alert), THROTTLE_INTERVAL_MS))) {
      return;
    }
    const {facilityId} = alert;
    const recipients = await new ChangeSet(dependencies.firestore).list(
      queryActiveMembersByRole({facilityId, roles: listRecipientRoles(alert)}),
    );
    await sendPush(dependencies, {
      facilityId,
      memberIds: recipients.map(member => member.id),
      category: 'alerts',
      path: 'alerts',
    });
  },
};
