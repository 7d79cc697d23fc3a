import {keyBy} from 'es-toolkit';

import {type Absence, buildAbsenceId} from '../absences/absence';
import type {Resident} from '../residents/resident';
import {addMilliseconds, HOUR_MS} from '../time/duration';
import {getLocalDate, getStartOfDay} from '../time/zone';
import {type EventSources, listEventItems} from './eventItems';
import {groupByUrgency, type HandoverItem, type ResidentItems} from './handoverItem';
import {listOpenItems, type OpenItemSources} from './openItems';

export const PERIOD_HOURS = [8, 12, 24] as const;

/** An empty `unit` means the whole facility. */
export type HandoverScope = {periodHours: (typeof PERIOD_HOURS)[number]; unit: string};

export const DEFAULT_HANDOVER_SCOPE: HandoverScope = {periodHours: 12, unit: ''};

export type HandoverSources = OpenItemSources & EventSources & {activeResidents: Resident[]};

export type ResidentReport = {id: string; resident: Resident; items: HandoverItem[]};

export type Handover = {
  since: Date;
  /** Most urgent first. */
  reports: ResidentReport[];
  residentsWithoutItems: Resident[];
};

type Period = {since: Date; now: Date; timezone: string};

/** An admission has a date but no time, so it counts if the period touches that date. */
const listAdmissionItems = (resident: Resident, {since, now, timezone}: Period): HandoverItem[] => {
  const date = resident.admittedAt;
  if (date < getLocalDate(since, timezone) || date > getLocalDate(now, timezone)) {
    return [];
  }
  const at = getStartOfDay(date, timezone);
  return [{kind: 'admission', id: 'admission', residentId: resident.id, at, date}];
};

/** An absence is reported for as long as it lasts. */
const listAwayItems = ({id, awaySince}: Resident, absences: Absence[]): HandoverItem[] => {
  if (!awaySince) {
    return [];
  }
  const absence = absences.find(candidate => candidate.id === buildAbsenceId(id, awaySince));
  return [
    {kind: 'away', id: 'away', residentId: id, at: awaySince, reason: absence?.reason ?? null},
  ];
};

/** Joins each group to its resident, and drops the groups of other residents. */
export const buildReports = (groups: ResidentItems[], residents: Resident[]): ResidentReport[] => {
  const residentsById = keyBy(residents, ({id}) => id);
  return groups.flatMap(({residentId, items}) => {
    const resident = residentsById[residentId];
    return resident ? [{id: residentId, resident, items}] : [];
  });
};

export const buildHandover = (
  sources: HandoverSources,
  {periodHours, unit}: HandoverScope,
  now: Date,
  timezone: string,
): Handover => {
  const since = addMilliseconds(now, -periodHours * HOUR_MS);
  const isInUnit = (resident: Resident): boolean => !unit || resident.unit === unit;
  const activeResidents = sources.activeResidents.filter(isInUnit);
  const residents = [...sources.departedResidents.filter(isInUnit), ...activeResidents];

  const groups = groupByUrgency([
    ...listOpenItems(sources, now, getLocalDate(now, timezone)),
    ...listEventItems(sources, since),
    ...activeResidents.flatMap(resident => listAdmissionItems(resident, {since, now, timezone})),
    ...activeResidents.flatMap(resident => listAwayItems(resident, sources.absences)),
  ]);
  const reports = buildReports(groups, residents);

  const reportedIds = new Set(reports.map(report => report.id));
  const residentsWithoutItems = activeResidents.filter(resident => !reportedIds.has(resident.id));
  return {since, reports, residentsWithoutItems};
};
