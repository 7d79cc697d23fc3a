import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {isEqual} from 'es-toolkit';
import {useRef} from 'react';
import {v4 as createUuid} from 'uuid';
import type {z} from 'zod';

import type {Call} from '../../../domain/calls/call';
import {useServices} from '../../shared/ports/services';
import {callFunction, type CallInput} from './callFunction';

/** A server call as a mutation. Retrying the same input reuses its requestId, so it applies once. */
export const useCall = <Input extends z.ZodType, Output extends z.ZodType>(
  call: Call<Input, Output>,
): UseMutationResult<z.output<Output>, Error, CallInput<Input>> => {
  const {backend} = useServices();
  const unconfirmedRef = useRef<{input: unknown; requestId: string} | null>(null);

  return useMutation({
    mutationFn: async (input: CallInput<Input>) => {
      if (!unconfirmedRef.current || !isEqual(unconfirmedRef.current.input, input)) {
        unconfirmedRef.current = {input, requestId: createUuid()};
      }
      const output = await callFunction(backend, call, {
        ...input,
        requestId: unconfirmedRef.current.requestId,
      });
      unconfirmedRef.current = null;
      return output;
    },
  });
};
