import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {EMPTY_OUTBOX_STATE, type OutboxState} from '../outbox/outboxRecord';

/** Mirrors the Outbox, which owns the records, for the screens. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: EMPTY_OUTBOX_STATE,
  reducers: {setOutboxState: (_state, action: PayloadAction<OutboxState>) => action.payload},
});

export const {setOutboxState} = outboxSlice.actions;
