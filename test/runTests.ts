// Usage: tsx test/runTests.ts <suite> [arguments for the suite's commands]
import {spawn} from 'node:child_process';
import {once} from 'node:events';

import {range} from 'es-toolkit';

import {startBackend} from '../dev/backend/emulators';
import {requireChromium} from '../dev/backend/prerequisites';

// The Firestore emulator slows down with every client that it has served.
const BROWSER_SHARD_COUNT = 4;

const listShardCommands = projectName =>
  range(1, BROWSER_SHARD_COUNT + 1).map(shard => [
    'playwright',
    'test',
    `--project=${projectName}`,
    `--shard=${shard}/${BROWSER_SHARD_COUNT}`,
  ]);

const COMMANDS_BY_SUITE = {
  all: [['jest', '--maxWorkers=2'], ...listShardCommands('flows')],
  screenshots: listShardCommands('screenshots'),
};

/** Runs a command against emulators of its own. Resolves to its exit code. */
const runWithBackend = async ([command, ...commandArguments]) => {
  const backend = await startBackend();
  const [exitCode] = await once(spawn(command, commandArguments, {stdio: 'inherit'}), 'exit');
  await backend.stop();
  return exitCode;
};

const runSuite = async ([suiteName, ...extraArguments]) => {
  requireChromium();
  const exitCodes = [];
  for (const command of COMMANDS_BY_SUITE[suiteName]) {
    exitCodes.push(await runWithBackend([...command, ...extraArguments]));
    if (command[0] === 'playwright') {
      process.env.LAYLAK_REUSE_BUILD = '1';
    }
  }
  process.exit(exitCodes.every(exitCode => exitCode === 0) ? 0 : 1);
};

runSuite(process.argv.slice(2));
