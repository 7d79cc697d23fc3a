import {saveResidentCall} from '../../domain/residents/calls';
import {addMilliseconds, DAY_MS} from '../../domain/time/duration';
import type {DirectServer, MemberCaller, NewMember} from '../backend/directServer';
import {DEMO_TIMEZONE, type DemoHome} from './demoHome';
import {DEMO_RESIDENTS} from './demoResidents';
import {DEMO_LOGINS, SECOND_NURSE_LOGIN} from './logins';
import {seedAnnouncements} from './seedAnnouncements';
import {seedBilling} from './seedBilling';
import {seedMedia} from './seedMedia';
import {seedMedication} from './seedMedication';
import {seedRecords} from './seedRecords';
import {seedMessages} from './seedMessages';
import {seedSpecialOrders} from './seedSpecialOrders';

const HOME_AGE_DAYS = 200;

export const SEED_STEPS: ((home: DemoHome) => Promise<void>)[] = [
  seedMedication,
  seedRecords,
  seedSpecialOrders,
  seedMedia,
  seedMessages,
  seedAnnouncements,
  seedBilling,
];

const admitResidents = async (
  server: DirectServer,
  admin: MemberCaller,
): Promise<DemoHome['residentIds']> => {
  const entries = await Promise.all(
    Object.entries(DEMO_RESIDENTS).map(async ([key, profile]) => {
      const {residentId} = await server.call(admin, saveResidentCall, profile);
      return [key, residentId];
    }),
  );
  return Object.fromEntries(entries) as DemoHome['residentIds'];
};

/** Creates the facility, its residents and its members `ageDays` before `now`. */
export const createDemoHome = async (
  server: DirectServer,
  now: Date,
  emailPrefix: string,
  ageDays: number,
): Promise<DemoHome> => {
  server.setNow(addMilliseconds(now, -ageDays * DAY_MS));
  const admin = await server.createFacility(emailPrefix + DEMO_LOGINS.admin.email, {
    name: 'Cedar House',
    displayName: DEMO_LOGINS.admin.displayName,
    timezone: DEMO_TIMEZONE,
    currency: 'EUR',
  });
  const residentIds = await admitResidents(server, admin);
  const addMember = (member: NewMember) =>
    server.addMember(admin, {...member, email: emailPrefix + member.email});
  const members = {
    admin,
    doctor: await addMember({...DEMO_LOGINS.doctor, role: 'doctor'}),
    nurse: await addMember({...DEMO_LOGINS.nurse, role: 'nurse'}),
    secondNurse: await addMember({...SECOND_NURSE_LOGIN, role: 'nurse'}),
    care: await addMember({...DEMO_LOGINS.care, role: 'care'}),
    general: await addMember({...DEMO_LOGINS.general, role: 'general'}),
    family: await addMember({
      ...DEMO_LOGINS.family,
      role: 'family',
      residentIds: [residentIds.fatima],
    }),
  };

  return {server, now, facilityId: admin.facilityId, members, residentIds};
};

/**
 * Builds Cedar House through the real handlers, with a history that ends at `now`.
 * `emailPrefix` lets tests create several copies on one backend.
 */
export const seedDemoHome = async (
  server: DirectServer,
  now: Date,
  emailPrefix = '',
): Promise<DemoHome> => {
  const home = await createDemoHome(server, now, emailPrefix, HOME_AGE_DAYS);
  for (const runStep of SEED_STEPS) {
    await runStep(home);
  }
  server.setNow(now);
  await server.runJob();
  return home;
};
