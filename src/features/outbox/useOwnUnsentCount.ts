import {type AppState, useAppSelector} from '../redux/store';

const countOwnUnsentEntries = ({session, outbox}: AppState): number => {
  const memberId = session.status === 'ready' ? session.member.id : null;
  return outbox.records.filter(record => record.status !== 'sent' && record.memberId === memberId)
    .length;
};

export const useOwnUnsentCount = (): number => useAppSelector(countOwnUnsentEntries);
