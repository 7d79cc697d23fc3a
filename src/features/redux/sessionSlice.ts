import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Facility} from '../../../domain/facility/facility';
import type {Member} from '../../../domain/members/member';

// Without their Date fields, both are serializable for Redux and for device storage.
export type SessionMember = Omit<Member, 'invitedAt'>;
export type SessionFacility = Omit<Facility, 'createdAt'>;

export type Membership = {member: SessionMember; facility: SessionFacility};

export type Session =
  | {status: 'loading'}
  | {status: 'unreachable'}
  | {status: 'signedOut'; wasDeactivated: boolean}
  | {status: 'noFacility'; email: string}
  | ({status: 'ready'} & Membership);

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {status: 'loading'} as Session,
  reducers: {setSession: (_state, action: PayloadAction<Session>) => action.payload},
});

export const {setSession} = sessionSlice.actions;
