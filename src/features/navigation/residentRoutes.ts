export type ResidentTab = 'profile' | 'vitals' | 'medications' | 'notes' | 'results' | 'photos';

export type ResidentRoutes = {
  Resident: {residentId: string; tab?: ResidentTab; vitalType?: string};
  AddResident: undefined;
  EditResident: {residentId: string};
  AddVitals: {residentId: string};
  AbnormalVitals: undefined;
  AddNote: {residentId: string; topic?: string};
  EditNote: {residentId: string; noteId: string};
  Review: undefined;
};
