import {configureStore} from '@reduxjs/toolkit';
import {useSelector} from 'react-redux';

import {familySlice} from './familySlice';
import {outboxSlice} from './outboxSlice';
import {sessionSlice} from './sessionSlice';

export const createStore = () =>
  configureStore({
    reducer: {
      session: sessionSlice.reducer,
      outbox: outboxSlice.reducer,
      family: familySlice.reducer,
    },
  });

export type AppStore = ReturnType<typeof createStore>;

export type AppState = ReturnType<AppStore['getState']>;

export const useAppSelector = useSelector.withTypes<AppState>();
