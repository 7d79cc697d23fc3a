import type {ResidentRoutes} from '../../features/navigation/residentRoutes';
import {AddNoteScreen} from '../../screens/notes/AddNoteScreen';
import {EditNoteScreen} from '../../screens/notes/EditNoteScreen';
import {AddResidentScreen} from '../../screens/residents/AddResidentScreen';
import {EditResidentScreen} from '../../screens/residents/EditResidentScreen';
import {ResidentScreen} from '../../screens/residents/ResidentScreen';
import {ReviewScreen} from '../../screens/review/ReviewScreen';
import {AbnormalVitalsScreen} from '../../screens/vitals/AbnormalVitalsScreen';
import {AddVitalsScreen} from '../../screens/vitals/AddVitalsScreen';
import type {ScreenTable} from './screenTable';

export const RESIDENT_SCREENS: ScreenTable<ResidentRoutes> = {
  Resident: {component: ResidentScreen, path: 'residents/:residentId', right: 'readClinicalRecord'},
  AddResident: {component: AddResidentScreen, path: 'add-resident', right: 'admitResidents'},
  EditResident: {
    component: EditResidentScreen,
    path: 'residents/:residentId/edit',
    right: 'editResidents',
  },
  AddVitals: {
    component: AddVitalsScreen,
    path: 'residents/:residentId/add-vitals',
    right: 'logVitals',
  },
  AbnormalVitals: {
    component: AbnormalVitalsScreen,
    path: 'abnormal-vitals',
    right: 'readClinicalRecord',
  },
  AddNote: {component: AddNoteScreen, path: 'residents/:residentId/add-note', right: 'writeNotes'},
  EditNote: {
    component: EditNoteScreen,
    path: 'residents/:residentId/notes/:noteId',
    right: 'writeNotes',
  },
  Review: {component: ReviewScreen, path: 'review', right: 'reviewResidents'},
};
