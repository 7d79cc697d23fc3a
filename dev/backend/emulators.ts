import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import {copyFileSync, createWriteStream, mkdirSync, writeFileSync} from 'node:fs';

import {retry} from 'es-toolkit';
import {type BuildContext, context} from 'esbuild';

import {LOOPBACK_HOST, PROJECT_ID} from '../settings';
import {startDevServer} from './devServer';
import {PORTS} from './environment';
import {exitWithMessage, probePort, requireCommand, requireFreePort} from './prerequisites';
import {setSharedClock} from './sharedClock';

const FUNCTIONS_DIRECTORY = 'build/dev-functions';
const CONFIG_PATH = 'firebase.emulators.json';
const LOG_PATH = 'build/emulators.log';
const READY_MESSAGE = 'All emulators ready';

export type RunningBackend = {stop: () => Promise<void>};

const buildFunctions = async (): Promise<BuildContext> => {
  mkdirSync(FUNCTIONS_DIRECTORY, {recursive: true});
  copyFileSync('functions/package.json', `${FUNCTIONS_DIRECTORY}/package.json`);
  const build = await context({
    entryPoints: ['dev/backend/functionsEntry.ts'],
    outfile: `${FUNCTIONS_DIRECTORY}/lib/index.js`,
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
  await build.rebuild();
  return build;
};

const writeEmulatorConfig = (): void => {
  const getAddress = (port: number) => ({host: LOOPBACK_HOST, port});
  const config = {
    firestore: {rules: 'firestore.rules'},
    functions: {source: FUNCTIONS_DIRECTORY, runtime: 'nodejs22'},
    emulators: {
      auth: getAddress(PORTS.auth),
      firestore: {...getAddress(PORTS.firestore), websocketPort: PORTS.firestoreWebSocket},
      functions: getAddress(PORTS.functions),
      eventarc: getAddress(PORTS.eventarc),
      tasks: getAddress(PORTS.tasks),
      hub: getAddress(PORTS.hub),
      logging: getAddress(PORTS.logging),
      ui: {enabled: false},
      // Each backend test file uses a project of its own.
      singleProjectMode: false,
    },
  };
  writeFileSync(CONFIG_PATH, JSON.stringify(config, null, 2));
};

const spawnEmulators = (): Promise<ChildProcess> => {
  const options = [
    '--only',
    'auth,firestore,functions',
    '--project',
    PROJECT_ID,
    '--config',
    CONFIG_PATH,
  ];
  if (process.env.LAYLAK_INSPECT_FUNCTIONS) {
    options.push('--inspect-functions', String(PORTS.inspector));
  }
  const emulators = spawn('firebase', ['emulators:start', ...options], {
    env: {...process.env, METADATA_SERVER_DETECTION: 'none', FUNCTIONS_DISCOVERY_TIMEOUT: '120'},
    stdio: ['ignore', 'pipe', 'pipe'],
    // In its own process group it gets one SIGINT, from stop(). A second would orphan Java.
    detached: true,
  });
  const log = createWriteStream(LOG_PATH);
  emulators.stdout.pipe(log);
  emulators.stderr.pipe(log);
  process.once('exit', () => emulators.killed || emulators.kill('SIGINT'));

  return new Promise(resolve => {
    emulators.stdout.on(
      'data',
      (chunk: Buffer) => chunk.includes(READY_MESSAGE) && resolve(emulators),
    );
    emulators.once(
      'exit',
      () => emulators.killed || exitWithMessage(`The emulators exited. See ${LOG_PATH}.`),
    );
  });
};

/** Starts the emulators with the dev functions entry. They also stop when this process exits. */
export const startBackend = async ({isWatching = false} = {}): Promise<RunningBackend> => {
  requireCommand('firebase', 'the Firebase CLI');
  requireCommand('java', 'Java, which runs the Firestore emulator');
  await Promise.all(
    [PORTS.auth, PORTS.firestore, PORTS.functions, PORTS.devServer].map(requireFreePort),
  );

  console.log('Building the functions…');
  setSharedClock(null);
  const build = await buildFunctions();
  if (isWatching) {
    await build.watch();
  }

  console.log(`Starting the emulators (log: ${LOG_PATH})…`);
  writeEmulatorConfig();
  const starting = spawnEmulators();
  const devServer = startDevServer();

  const stop = async (): Promise<void> => {
    const emulators = await starting;
    if (!emulators.killed) {
      emulators.kill('SIGINT');
      devServer.close();
    }
    await Promise.all([once(emulators, 'exit'), build.dispose()]);
    // The CLI exits after 4 s even if the JVM is still running.
    await retry(() => probePort(PORTS.firestore), {retries: 120, delay: 500});
  };
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stop().then(() => process.exit(130)));
  }

  await starting;
  return {stop};
};
