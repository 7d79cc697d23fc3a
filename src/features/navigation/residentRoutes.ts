export type ResidentTab = 'profile' | 'medications' | 'results' | 'photos';

export type ResidentRoutes = {
  Resident: {residentId: string; tab?: ResidentTab};
  AddResident: undefined;
};
