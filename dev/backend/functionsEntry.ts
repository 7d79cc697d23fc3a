import {onCall} from 'firebase-functions/v2/https';

import {createFunctions} from '../../functions/src/createFunctions';
import {runScheduledJob} from '../../functions/src/job/runScheduledJob';
import {REGION} from '../settings';
import {createDevDependencies} from './createDevDependencies';
import {setSharedClock} from './sharedClock';

const dependencies = createDevDependencies();

module.exports = {
  ...createFunctions(dependencies),
  devSetClock: onCall<{now: string | null}>({region: REGION}, async ({data}) => {
    setSharedClock(data.now ? new Date(data.now) : null);
    await runScheduledJob(dependencies);
    return {};
  }),
};
