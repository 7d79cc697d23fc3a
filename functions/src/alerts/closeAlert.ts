import {ALERTS} from '../../../domain/alerts/alert';
import {closeAlertCall} from '../../../domain/alerts/calls';
import {Refusal} from '../../../domain/calls/refusal';
import {handleMemberCall} from '../calls/handler';
import {requireDocument} from '../store/operation';

export const closeAlert = handleMemberCall(closeAlertCall, async ({alertId, note}, context) => {
  const {changes, member, now} = context;
  const alert = await requireDocument(context, ALERTS, alertId);
  if (alert.status !== 'open') {
    throw new Refusal('failed-precondition', 'alertAlreadyClosed');
  }
  changes.save(ALERTS, {
    ...alert,
    status: 'closed',
    closedAt: now,
    closedBy: member.id,
    closedByName: member.displayName,
    closingNote: note,
  });
  return {};
});
