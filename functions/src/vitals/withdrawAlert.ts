import {ALERTS} from '../../../domain/alerts/alert';
import type {VitalAlertContent} from '../../../domain/vitals/vitalAlerts';
import {buildAlertId} from '../alerts/raiseAlert';
import type {EntryContext} from '../entries/entryProcessor';

/**
 * Removes an open alert that rested on a struck reading. The audit trail records the removal.
 * Closing it instead would stop a corrected reading from raising it again.
 */
export const withdrawAlert = async (
  {changes, resident}: EntryContext,
  kind: VitalAlertContent['kind'],
  eventKey: string,
): Promise<void> => {
  const alert = await changes.get(ALERTS, buildAlertId(kind, resident.id, eventKey));
  if (alert?.status === 'open') {
    changes.remove(ALERTS, alert.id);
  }
};
