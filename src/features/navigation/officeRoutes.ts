export type OfficeRoutes = {
  ImportResidents: undefined;
};
