import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {isEqual} from 'es-toolkit';
import {useRef} from 'react';
import {v4 as createUuid} from 'uuid';
import type {z} from 'zod';

import type {Call} from '../../../domain/calls/call';
import {getRefusalReason} from '../../../domain/calls/refusal';
import {useServices} from '../../shared/ports/services';
import {callFunction, type CallInput} from './callFunction';

/** A server call as a mutation. Retrying the same input reuses its requestId, so it applies once. */
export const useCall = <Input extends z.ZodType, Output extends z.ZodType>(
  call: Call<Input, Output>,
): UseMutationResult<z.output<Output>, Error, CallInput<Input>> => {
  const {backend} = useServices();
  const unconfirmedRef = useRef<{input: unknown; requestId: string} | null>(null);

  return useMutation({
    mutationFn: (input: CallInput<Input>) => {
      if (!unconfirmedRef.current || !isEqual(unconfirmedRef.current.input, input)) {
        unconfirmedRef.current = {input, requestId: createUuid()};
      }
      return callFunction(backend, call, {...input, requestId: unconfirmedRef.current.requestId});
    },
    onSettled: (_output, error) => {
      // The request was committed before its mail failed, so its receipt would report a success.
      if (!error || getRefusalReason(error) === 'mailNotSent') {
        unconfirmedRef.current = null;
      }
    },
  });
};
