import {once} from 'node:events';
import {createServer} from 'node:net';

import which from 'which';

import {LOOPBACK_HOST} from '../settings';

// The headless shell comes first: it starts no browser UI process for each context.
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export const exitWithMessage = (message: string): never => {
  console.error(message);
  process.exit(1);
};

export const requireCommand = (command: string, description: string): void => {
  if (!which.sync(command, {nothrow: true})) {
    exitWithMessage(`Missing prerequisite: ${description} (no "${command}" on PATH).`);
  }
};

export const requireChromium = (): string =>
  process.env.CHROMIUM_PATH ??
  CHROMIUM_COMMANDS.map(command => which.sync(command, {nothrow: true})).find(Boolean) ??
  exitWithMessage('Missing prerequisite: Chromium (not on PATH, and CHROMIUM_PATH is not set).');

/** Rejects if `port` is in use. */
export const probePort = async (port: number): Promise<void> => {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  await once(server.close(), 'close');
};

export const requireFreePort = (port: number): Promise<void> =>
  probePort(port).catch(() =>
    exitWithMessage(`Port ${port} is in use. Stop its process or set LAYLAK_PORT_OFFSET.`),
  );
