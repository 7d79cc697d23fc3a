import {groupBy} from 'es-toolkit';

import type {Alert} from '../alerts/alert';
import {type DoseSummary, listDosesInState} from '../doses/doseSummary';
import {getDisplayState, LATE_AFTER_MS} from '../doses/doseTiming';
import {addMilliseconds} from '../time/duration';
import {addDays, type LocalDate} from '../time/localDate';
import type {HandoverItem} from './handoverItem';

export type OpenItemSources = {alerts: Alert[]; summaries: DoseSummary[]};

const buildAlertItem = (alert: Alert): HandoverItem => ({
  kind: 'alert',
  id: alert.id,
  residentId: alert.residentId,
  at: alert.createdAt,
  alert,
});

/** Returns one item per scheduled time whose unrecorded doses are late or missed by the clock. */
const listOverdueItems = (summary: DoseSummary, now: Date, dates: LocalDate[]): HandoverItem[] => {
  const overdueDoses = dates
    .flatMap(date => listDosesInState(summary.days, date, 'due'))
    .filter(dose => getDisplayState(dose, now) !== 'due');
  const dosesByTime = groupBy(overdueDoses, dose => dose.scheduledAt.getTime());

  return Object.entries(dosesByTime).map(([time, doses]) => {
    const scheduledAt = new Date(Number(time));
    return {
      kind: 'overdueDoses',
      id: `overdue_${time}`,
      residentId: summary.id,
      at: addMilliseconds(scheduledAt, LATE_AFTER_MS),
      state: getDisplayState({state: 'due', scheduledAt}, now),
      scheduledAt,
      doseCount: doses.length,
    };
  });
};

/** Lists what still needs action, however old it is: open alerts and overdue doses. */
export const listOpenItems = (
  {alerts, summaries}: OpenItemSources,
  now: Date,
  today: LocalDate,
): HandoverItem[] => {
  const dates = [addDays(today, -1), today];
  return [
    ...alerts.map(buildAlertItem),
    ...summaries.flatMap(summary => listOverdueItems(summary, now, dates)),
  ];
};
