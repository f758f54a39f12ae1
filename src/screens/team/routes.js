import { InviteMemberScreen } from './InviteMemberScreen';
import { MemberAccessScreen } from './MemberAccessScreen';
import { TeamScreen } from './TeamScreen';

export const teamRoutes = [
  { name: 'Team', component: TeamScreen, permission: 'manageTeam' },
  { name: 'InviteMember', component: InviteMemberScreen, permission: 'manageTeam' },
  { name: 'MemberAccess', component: MemberAccessScreen, permission: 'manageTeam' },
];
