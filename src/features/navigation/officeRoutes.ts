export type OfficeRoutes = {
  AuditTrail: undefined;
  Handover: undefined;
  ImportResidents: undefined;
};
