export type MemberRoutes = {
  Members: undefined;
  Member: {memberId: string};
  InviteMember: undefined;
};
