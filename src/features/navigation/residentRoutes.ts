export type ResidentTab = 'profile' | 'medications';

export type ResidentRoutes = {
  Resident: {residentId: string; tab?: ResidentTab};
  AddResident: undefined;
};
