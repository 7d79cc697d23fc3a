import type {MemberRoutes} from '../../features/navigation/memberRoutes';
import {InviteMemberScreen} from '../../screens/members/InviteMemberScreen';
import {MemberScreen} from '../../screens/members/MemberScreen';
import {MembersScreen} from '../../screens/members/MembersScreen';
import type {ScreenTable} from './screenTable';

export const MEMBER_SCREENS: ScreenTable<MemberRoutes> = {
  Members: {component: MembersScreen, path: 'members', right: 'manageMembers'},
  Member: {component: MemberScreen, path: 'members/:memberId', right: 'manageMembers'},
  InviteMember: {component: InviteMemberScreen, path: 'invite', right: 'manageMembers'},
};
