import {noop} from 'es-toolkit';
import {createContext, useContext, useEffect} from 'react';

import type {InputStatus} from './DiscardDialog';

export const SheetGuardContext = createContext<(status: InputStatus) => void>(noop);

/** Makes the enclosing Sheet, if there is one, ask before it closes on input that is not saved. */
export const useSheetGuard = (status: InputStatus): void => {
  const setStatus = useContext(SheetGuardContext);
  useEffect(() => {
    setStatus(status);
    return () => setStatus('clean');
  }, [setStatus, status]);
};
