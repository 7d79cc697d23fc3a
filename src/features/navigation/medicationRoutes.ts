export type MedicationRoutes = {
  DoseList: {state: 'due' | 'late' | 'missed'};
  Outbox: undefined;
};
