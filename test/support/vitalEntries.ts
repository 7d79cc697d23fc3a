import {randomUUID} from 'node:crypto';

import {submitEntriesCall} from '../../domain/entries/calls';

const NORMAL_VALUES = {resp: 16, spo2: 97, bp: 125, pulse: 70, temp: 36.8};

/** Submits a full NEWS2 set from the nurse in one call. Returns the readings' ids by type. */
export const submitFullSet = async (
  home,
  {residentId = home.residentId, at = home.server.getNow(), ...values} = {},
) => {
  const readings = Object.entries({...NORMAL_VALUES, ...values}).map(([type, value1]) => ({
    clientId: randomUUID(),
    kind: 'vital',
    type,
    value1,
    value2: type === 'bp' ? 70 : null,
  }));
  const assessment = {
    clientId: randomUUID(),
    kind: 'news2',
    readingIds: readings.map(reading => reading.clientId),
    isOnOxygen: false,
    consciousness: 'alert',
  };
  const entries = [...readings, assessment].map(entry => ({...entry, residentId, at}));
  await home.server.call(home.nurse, submitEntriesCall, {entries});
  return Object.fromEntries(readings.map(reading => [reading.type, reading.clientId]));
};
