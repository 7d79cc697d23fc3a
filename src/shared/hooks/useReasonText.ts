import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {getRefusalReason} from '../../../domain/calls/refusal';

/** Returns a function that translates a reason code or a thrown error for the user. */
export const useReasonText = (): ((reasonOrError: unknown) => string) => {
  const {t} = useTranslation('errors');
  return useCallback(
    reasonOrError =>
      t([
        typeof reasonOrError === 'string' ? reasonOrError : getRefusalReason(reasonOrError),
        'unknown',
      ]),
    [t],
  );
};
