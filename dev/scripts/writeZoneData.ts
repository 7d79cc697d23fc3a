// Writes the part of moment-timezone's IANA data that the app bundles. Run it after an upgrade.
import 'moment-timezone/moment-timezone-utils';

import {writeFileSync} from 'node:fs';

import moment from 'moment-timezone';
import packedData from 'moment-timezone/data/packed/latest.json';

const FIRST_YEAR = 2020;
const LAST_YEAR = 2199;

const {version, countries} = packedData;
// Each link becomes a zone first, because moment-timezone cannot resolve a link to a link.
const zones = moment.tz.names().flatMap(name => moment.tz.zone(name) ?? []);
const filtered = moment.tz.filterLinkPack({version, zones, links: []}, FIRST_YEAR, LAST_YEAR);

writeFileSync(
  'domain/time/zoneData.json',
  `${JSON.stringify({...filtered, countries}, null, 2)}\n`,
);
