import {MINUTE_MS} from '../../domain/time/duration';
import {runScheduledJob} from '../../functions/src/job/runScheduledJob';
import {createDevDependencies} from '../backend/createDevDependencies';
import {DirectServer} from '../backend/directServer';
import {startBackend} from '../backend/emulators';
import {getOrigin, PORTS} from '../backend/environment';
import {requireFreePort} from '../backend/prerequisites';
import {seedDemoHome} from '../demo/seedDemoHome';
import {LOOPBACK_HOST} from '../settings';

const startDev = async (): Promise<void> => {
  await requireFreePort(PORTS.app);
  await startBackend({isWatching: true});

  console.log('Creating the demo home…');
  await seedDemoHome(new DirectServer(), new Date());
  const dependencies = createDevDependencies();
  setInterval(() => runScheduledJob(dependencies), MINUTE_MS);

  console.log('Starting the app…');
  const {createServer} = await import('vite');
  const vite = await createServer({
    configFile: 'dev/browser/vite.config.mts',
    server: {host: LOOPBACK_HOST, port: PORTS.app},
  });
  await vite.listen();
  console.log(`\nLaylak is running at ${getOrigin('app')} (Ctrl-C stops it)`);
};

startDev();
