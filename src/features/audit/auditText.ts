import {compact} from 'es-toolkit';

import type {AuditEvent, AuditValues} from '../../../domain/audit/auditEvent';
import {EXPORT_FIELDS, FIELDS_BY_COLLECTION, type FieldWordings} from './fieldWordings';
import type {AuditTextContext, ValueFormat} from './valueFormats';

/** `previousValue` is null unless the event replaced a value. */
export type AuditLine = {field: string; label: string; value: string; previousValue: string | null};

export type AuditText = {title: string; subject: string; lines: AuditLine[]};

const getChangeKind = ({before, after}: AuditEvent): string => {
  if (before && after) {
    return 'changed';
  }
  return after ? 'created' : 'removed';
};

const getTitle = (event: AuditEvent, {findText}: AuditTextContext): string => {
  const {action, collection} = event;
  const keysBySpecificity = [
    `audit:exports.${action}`,
    `audit:titles.${collection}.${action}`,
    `audit:titles.${collection}.${getChangeKind(event)}`,
    `audit:titles.other.${getChangeKind(event)}`,
  ];
  return keysBySpecificity.map(findText).find(Boolean) ?? '';
};

const getSubject = ({label, residentId}: AuditEvent, context: AuditTextContext): string => {
  const residentName = residentId ? context.getResidentName(residentId) : '';
  return context.joinParts(!label.includes(residentName) && residentName, label);
};

/** A dose's first entry only repeats the dose's own state, time and reason. */
const isFirstDoseEntry = (field: string, value: unknown): boolean =>
  field === 'entries' && Array.isArray(value) && value.length === 1;

const listLines = (
  event: AuditEvent,
  wordings: FieldWordings,
  context: AuditTextContext,
): AuditLine[] => {
  const current = {...event.context, ...(event.after ?? event.before)};
  const previous = (event.after && event.before) ?? {};
  const emptyText = context.findText('audit:values.empty') ?? '';

  const lines = Object.entries(wordings).map(([field, wording]) => {
    if (!wording || isFirstDoseEntry(field, current[field])) {
      return null;
    }
    const [labelKey, format] = wording;
    const formatField = (values: AuditValues): string | null => {
      const stored = values[field] ?? null;
      return stored === null ? null : (format as ValueFormat<unknown>)(stored, context, values);
    };
    const value = formatField(current);
    const previousValue = formatField(previous);
    if (!value && !previousValue) {
      return null;
    }
    return {
      field,
      label: context.findText(labelKey) ?? '',
      value: value || emptyText,
      previousValue: previousValue === '' ? emptyText : previousValue,
    };
  });
  return compact(lines);
};

/** Words an event. An unknown collection gets a generic title, and unknown fields are left out. */
export const buildAuditText = (event: AuditEvent, context: AuditTextContext): AuditText => {
  const isExport = context.findText(`audit:exports.${event.action}`) !== undefined;
  const wordings = isExport ? EXPORT_FIELDS : (FIELDS_BY_COLLECTION[event.collection] ?? {});
  return {
    title: getTitle(event, context),
    subject: getSubject(event, context),
    lines: listLines(event, wordings, context),
  };
};
