export type MediaRoutes = {
  AddPhoto: {residentId: string};
  ProfilePhoto: {residentId: string};
  AddResult: {residentId: string};
  Result: {resultId: string};
};
