import {Refusal} from '../../../domain/calls/refusal';
import {buildMeasurement} from '../../../domain/vitals/measurement';
import {queryScoresWithReading} from '../../../domain/vitals/queries';
import {
  news2EntrySchema,
  vitalEntrySchema,
  vitalStrikeEntrySchema,
} from '../../../domain/vitals/vitalEntryInput';
import {VITAL_READINGS} from '../../../domain/vitals/vitalReading';
import {raiseAlert} from '../alerts/raiseAlert';
import {defineEntryProcessor} from '../entries/entryProcessor';
import {requireActiveAt} from '../residents/requireActiveResident';
import {requireDocument} from '../store/operation';
import {lockVitals} from './lockVitals';
import {withdrawAlert} from './withdrawAlert';
import {writeReading} from './writeReading';
import {writeScore} from './writeScore';

const readingProcessor = defineEntryProcessor({
  kind: 'vital',
  right: 'logVitals',
  schema: vitalEntrySchema,
  findResidentId: async entry => entry.residentId,

  apply: async (entry, context) => {
    const {member, now, occurredAt, resident} = context;
    requireActiveAt(resident, occurredAt);
    await lockVitals(context);

    const details = {...buildMeasurement(entry), takenAt: occurredAt};
    await writeReading(context, {
      ...details,
      id: entry.clientId,
      facilityId: resident.facilityId,
      residentId: resident.id,
      residentName: resident.fullName,
      receivedAt: now,
      byMemberId: member.id,
      byMemberName: member.displayName,
      firstRecordedByName: context.firstRecordedByName,
      isStruck: false,
      strikeReason: null,
    });
    if (details.abnormal) {
      await raiseAlert(context, resident, entry.clientId, {kind: 'abnormalVital', details});
    }
    return 'saved';
  },
});

const news2Processor = defineEntryProcessor({
  kind: 'news2',
  right: 'logVitals',
  schema: news2EntrySchema,
  findResidentId: async entry => entry.residentId,

  apply: async (entry, context) => {
    const {member, occurredAt, resident} = context;
    requireActiveAt(resident, occurredAt);
    await lockVitals(context);
    await writeScore(context, {
      id: entry.clientId,
      facilityId: resident.facilityId,
      residentId: resident.id,
      residentName: resident.fullName,
      readingIds: entry.readingIds,
      isOnOxygen: entry.isOnOxygen,
      consciousness: entry.consciousness,
      spo2Scale: resident.spo2Scale,
      takenAt: occurredAt,
      byMemberId: member.id,
      byMemberName: member.displayName,
    });
    return 'saved';
  },
});

const strikeProcessor = defineEntryProcessor({
  kind: 'vitalStrike',
  right: 'logVitals',
  schema: vitalStrikeEntrySchema,
  findResidentId: async entry => entry.residentId,

  apply: async ({readingId, reason}, context) => {
    const {changes, facility, member, occurredAt, resident} = context;
    requireActiveAt(resident, occurredAt);
    await lockVitals(context);
    const reading = await requireDocument(context, VITAL_READINGS, readingId);
    if (reading.residentId !== resident.id || reading.byMemberId !== member.id) {
      throw new Refusal('permission-denied', 'notReadingAuthor');
    }
    if (reading.isStruck) {
      return 'saved';
    }

    await writeReading(context, {...reading, isStruck: true, strikeReason: reason});
    await withdrawAlert(
      context,
      reading.type === 'weight' ? 'weightLoss' : 'abnormalVital',
      readingId,
    );
    const scores = await changes.list(queryScoresWithReading({facilityId: facility.id, readingId}));
    for (const score of scores) {
      await writeScore(context, score);
    }
    return 'saved';
  },
});

export const VITAL_ENTRY_PROCESSORS = [readingProcessor, news2Processor, strikeProcessor];
