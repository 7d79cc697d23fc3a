import {partition} from 'es-toolkit';

import type {Alert} from './alert';

/** Alerts that can mean harm to the resident now. They rank above all other items. */
export const CRITICAL_ALERT_KINDS: Alert['kind'][] = [
  'news2',
  'abnormalVital',
  'escalatedNote',
  'allergyConflict',
  'doubleDose',
];

export const sortCriticalFirst = (alerts: Alert[]): Alert[] =>
  partition(alerts, alert => CRITICAL_ALERT_KINDS.includes(alert.kind)).flat();
