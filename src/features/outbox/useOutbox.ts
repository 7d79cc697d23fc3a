import {createContext, useCallback} from 'react';
import {shallowEqual} from 'react-redux';
import {v4 as createUuid} from 'uuid';

import {useRequiredContext} from '../../shared/hooks/useRequiredContext';
import {useServices} from '../../shared/ports/services';
import {useAppSelector} from '../redux/store';
import {useHasRight, useMember} from '../session/useSession';
import type {Outbox} from './outbox';
import type {OutboxRecord} from './outboxRecord';

export const OutboxContext = createContext<Outbox | null>(null);

export const useOutbox = (): Outbox => useRequiredContext(OutboxContext, 'OutboxContext');

/** Returns a function that creates the `clientId` and `at` of a new entry. */
export const useEntryStamp = (): (() => {clientId: string; at: string}) => {
  const {clock} = useServices();
  return useCallback(() => ({clientId: createUuid(), at: clock.getNow().toISOString()}), [clock]);
};

/** Selects records of the member's facility. Colleagues' records need the right to read charts. */
export const useOutboxRecords = (isSelected: (record: OutboxRecord) => boolean): OutboxRecord[] => {
  const member = useMember();
  const canReadCharts = useHasRight('readClinicalRecord');
  const isVisible = (record: OutboxRecord): boolean =>
    record.facilityId === member.facilityId && (canReadCharts || record.memberId === member.id);
  return useAppSelector(
    state => state.outbox.records.filter(record => isVisible(record) && isSelected(record)),
    shallowEqual,
  );
};
