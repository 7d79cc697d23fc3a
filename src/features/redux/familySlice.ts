import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

type FamilyState = {selectedResidentId: string | null};

const initialState: FamilyState = {selectedResidentId: null};

export const familySlice = createSlice({
  name: 'family',
  initialState,
  reducers: {
    setSelectedResidentId: (state, action: PayloadAction<string>) => {
      state.selectedResidentId = action.payload;
    },
  },
});

export const {setSelectedResidentId} = familySlice.actions;
