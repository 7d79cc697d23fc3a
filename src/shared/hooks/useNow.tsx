import {createContext, type ReactNode, useEffect, useState} from 'react';

import {MINUTE_MS, SECOND_MS} from '../../../domain/time/duration';
import {useServices} from '../ports/services';
import {useRequiredContext} from './useRequiredContext';

const NowContext = createContext<Date | null>(null);

type NowProviderProps = {children: ReactNode};

export const NowProvider = ({children}: NowProviderProps) => {
  const {clock} = useServices();
  const [now, setNow] = useState(clock.getNow);

  useEffect(() => clock.subscribe(() => setNow(clock.getNow())), [clock]);

  useEffect(() => {
    // Doses turn late or missed one second after a whole minute.
    const delayMs = MINUTE_MS - ((now.getTime() - SECOND_MS) % MINUTE_MS);
    const timer = setTimeout(() => setNow(clock.getNow()), delayMs);
    return () => clearTimeout(timer);
  }, [clock, now]);

  return <NowContext value={now}>{children}</NowContext>;
};

/** The time for display, updated every minute. To timestamp an entry, call `clock.getNow()`. */
export const useNow = (): Date => useRequiredContext(NowContext, 'NowContext');
