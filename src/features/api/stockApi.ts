import {
  queryStockBalance,
  queryStockEntries,
  queryUnwitnessedEntries,
} from '../../../domain/stock/queries';
import {buildRegisterLines, type RegisterLine, type StockEntry} from '../../../domain/stock/stock';
import {combineSources} from '../../shared/ui/DataView';
import {useMember} from '../session/useSession';
import {type LivePages, useLivePages, useLiveQuery} from './live/useLive';

/** An order's register, newest first, with the balance after each line. */
export const useRegister = (
  prescriptionId: string,
): LivePages<RegisterLine> & {balance: number | undefined} => {
  const scope = {facilityId: useMember().facilityId, prescriptionId};
  const entries = useLivePages(queryStockEntries(scope));
  const balances = useLiveQuery(queryStockBalance(scope));
  const balance = balances.data && (balances.data[0]?.balance ?? 0);
  const lines =
    entries.data && balance !== undefined ? buildRegisterLines(entries.data, balance) : undefined;
  return {...entries, ...combineSources(lines, [entries, balances]), balance};
};

export const useUnwitnessedEntries = (): LivePages<StockEntry> =>
  useLivePages(queryUnwitnessedEntries(useMember()));
