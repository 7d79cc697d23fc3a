import type {AlertContent} from '../../../domain/alerts/alert';
import type {AuditValues} from '../../../domain/audit/auditEvent';
import type {InvoiceLine} from '../../../domain/billing/invoice';
import {formatMoney, formatQuantity} from '../../../domain/billing/money';
import type {DoseEntry} from '../../../domain/doses/dose';
import type {Currency} from '../../../domain/facility/currencies';
import {SLOTS, type SlotTimes} from '../../../domain/facility/slots';
import type {Contact} from '../../../domain/residents/resident';
import type {Language} from '../../../domain/text/language';
import type {Measurement} from '../../../domain/vitals/vitalReading';
import type {Formatter} from '../localisation/useFormat';

/** What wording an audit event needs to know of the reader and the facility. */
export type AuditTextContext = Pick<
  Formatter,
  'formatDate' | 'formatDayTime' | 'joinList' | 'joinParts'
> & {
  /** Takes a key with its namespace. Returns undefined if it has no text. */
  findText: (key: string) => string | undefined;
  language: Language;
  currency: Currency;
  getResidentName: (residentId: string) => string;
  formatAlert: (alert: AlertContent) => string;
  formatMeasurement: (measurement: Measurement) => string;
  formatWeekday: (isoWeekday: number) => string;
};

/** Formats a stored value that is not null. `values` holds the event's other fields. */
export type ValueFormat<Value> = (
  value: Value,
  context: AuditTextContext,
  values: AuditValues,
) => string;

export const formatText: ValueFormat<string> = text => text;

export const formatNumber: ValueFormat<number> = (value, {language}) =>
  formatQuantity(value, language);

export const formatDate: ValueFormat<string> = (date, context) => context.formatDate(date);

export const formatMonth: ValueFormat<string> = (month, context) =>
  context.formatDate(`${month}-01`, 'monthYear');

export const formatInstant: ValueFormat<Date> = (instant, context) =>
  context.formatDayTime(instant);

export const formatAmount: ValueFormat<number> = (minorUnits, {currency, language}) =>
  formatMoney(minorUnits, currency, language);

export const formatWeekday: ValueFormat<number> = (isoWeekday, context) =>
  context.formatWeekday(isoWeekday);

export const formatResidentId: ValueFormat<string> = (residentId, context) =>
  context.getResidentName(residentId);

export const formatPhotoKey: ValueFormat<string> = (_key, {findText}) =>
  findText('audit:values.photo') ?? '';

export const formatMeasurement: ValueFormat<number> = (_value1, context, values) =>
  context.formatMeasurement({value2: null, ...values} as Measurement);

export const formatAlertKind: ValueFormat<string> = (_kind, context, values) =>
  context.formatAlert(values as AlertContent);

/** Translates a code under `keyPrefix`. A code from a newer server reads as "Other". */
export const buildCodeFormat =
  (keyPrefix: string): ValueFormat<string | boolean> =>
  (code, {findText}) =>
    findText(`${keyPrefix}.${code}`) ?? findText('audit:values.other') ?? '';

/** For a field that holds either a code under `keyPrefix` or typed text. */
export const buildCodeOrTextFormat =
  (keyPrefix: string): ValueFormat<string> =>
  (text, {findText}) =>
    (/^\w+$/.test(text) && findText(`${keyPrefix}.${text}`)) || text;

export const buildListFormat =
  <Item>(formatItem: ValueFormat<Item>): ValueFormat<Item[]> =>
  (items, context, values) =>
    context.joinList(items.map(item => formatItem(item, context, values)));

export const formatBoolean = buildCodeFormat('audit:values');

export const formatSlot: ValueFormat<string> = (slot, {findText}) =>
  findText(`common:slots.${slot}`) ?? findText('prescriptions:fields.customTimes') ?? '';

export const formatSlotTimes: ValueFormat<SlotTimes> = (times, context, values) =>
  context.joinList(SLOTS.map(slot => `${formatSlot(slot, context, values)} ${times[slot]}`));

export const formatContact: ValueFormat<Contact> = ({name, relationship, phone}, {joinParts}) =>
  joinParts(name, relationship, phone);

export const formatDoseEntry: ValueFormat<DoseEntry> = (entry, context, values) =>
  context.joinParts(
    buildCodeFormat('doses:outcomes')(entry.state, context, values),
    context.formatDayTime(entry.at),
    entry.memberName,
  );

export const formatInvoiceLine: ValueFormat<InvoiceLine> = (line, context, values) =>
  context.joinParts(
    line.label,
    `${formatNumber(line.qty, context, values)} × ${formatAmount(line.unitPrice, context, values)}`,
  );
