import type {Role} from '../../domain/access/rights';
import type {DirectServer, MemberCaller} from '../backend/directServer';
import type {DemoResidentKey} from './demoResidents';

export const DEMO_TIMEZONE = 'Europe/Paris';

/** What each seeding step receives. A step may set the server's clock to any time up to `now`. */
export type DemoHome = {
  server: DirectServer;
  now: Date;
  facilityId: string;
  members: Record<Role | 'secondNurse', MemberCaller>;
  residentIds: Record<DemoResidentKey, string>;
};
