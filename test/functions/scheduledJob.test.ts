import {range} from 'es-toolkit';

import {writeDocuments} from '../../bench/homes/writeDocuments';
import {countServerUsage} from '../../bench/serverUsage';
import {DirectServer} from '../../dev/backend/directServer';
import {DOSE_EVENTS} from '../../domain/doses/dose';
import {FACILITIES} from '../../domain/facility/facility';
import {addDays} from '../../domain/time/localDate';
import {logFailure} from '../../functions/src/logFailure';
import {createTestHome} from '../support/testHome';
import {createProjectId} from '../support/testServer';
import {MONDAY, parseParisTime} from '../support/time';

jest.mock('../../functions/src/logFailure');

// The job spans all homes of a project, so each test has a project of its own.
let server;
beforeEach(() => {
  server = new DirectServer(createProjectId());
});
afterEach(() => server.close());

/** Returns a new home and Monday's dose of its only order. */
const createHomeWithDose = async slot => {
  const home = await createTestHome(server);
  const prescriptionId = await home.prescribe({slots: [slot]});
  return {home, dose: await server.get(DOSE_EVENTS, `${prescriptionId}_${MONDAY}_${slot}`)};
};

const countJobUsage = time => {
  server.setNow(parseParisTime(time));
  return countServerUsage(() => server.runJob());
};

test('with nothing due, a home adds no work', async () => {
  const usageWithoutHomes = await countJobUsage('09:00');
  await createHomeWithDose('morning');

  expect(await countJobUsage('09:00')).toEqual(usageWithoutHomes);
});

test('idle homes add no work to a missed dose', async () => {
  await createHomeWithDose('morning');
  const usageAlone = await countJobUsage('12:05');
  await createHomeWithDose('evening');
  await createHomeWithDose('morning');

  expect(await countJobUsage('12:05')).toEqual(usageAlone);
  expect(usageAlone.writes).toBeGreaterThan(0);
});

test('a year of history adds no work to a missed dose', async () => {
  await createHomeWithDose('morning');
  const usageWithoutHistory = await countJobUsage('12:05');
  const {dose} = await createHomeWithDose('morning');
  const pastDoses = range(1, 366).map(dayCount => {
    const localDate = addDays(MONDAY, -dayCount);
    const id = dose.id.replace(MONDAY, localDate);
    return {
      ...dose,
      id,
      localDate,
      scheduledAt: parseParisTime(`${localDate} 08:00`),
      state: 'missed',
    };
  });
  await writeDocuments(server, DOSE_EVENTS, pastDoses);

  expect(await countJobUsage('12:05')).toEqual(usageWithoutHistory);
});

test('a failure in one home is logged and stops no other', async () => {
  const failing = await createHomeWithDose('morning');
  const healthy = await createHomeWithDose('afternoon');
  const facility = await server.get(FACILITIES, failing.home.facilityId);
  await writeDocuments(server, FACILITIES, [{...facility, timezone: 'Invalid/Zone'}]);

  await countJobUsage('18:05');

  expect(await server.get(DOSE_EVENTS, healthy.dose.id)).toMatchObject({state: 'missed'});
  expect(logFailure).toHaveBeenCalledWith(
    expect.stringContaining(failing.home.residentId),
    expect.any(RangeError),
  );
});
