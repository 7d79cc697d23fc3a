import {type AlertContent, ALERTS} from '../../../domain/alerts/alert';
import type {Resident} from '../../../domain/residents/resident';
import type {Operation} from '../store/operation';
import {buildAlertId, raiseAlert} from './raiseAlert';

/** Like raiseAlert, but only an open alert with `eventKey` suppresses the new one. */
export const raiseRecurringAlert = async (
  operation: Operation,
  resident: Resident,
  eventKey: string,
  content: AlertContent,
): Promise<void> => {
  const isClosed = async (key: string): Promise<boolean> => {
    const alert = await operation.changes.get(ALERTS, buildAlertId(content.kind, resident.id, key));
    return alert?.status === 'closed';
  };

  let key = eventKey;
  for (let sequence = 2; await isClosed(key); sequence += 1) {
    key = `${eventKey}_${sequence}`;
  }
  await raiseAlert(operation, resident, key, content);
};
