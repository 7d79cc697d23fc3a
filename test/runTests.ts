// Usage: tsx test/runTests.ts <suite> [arguments for the suite's commands]
import {spawn} from 'node:child_process';
import {once} from 'node:events';

import {range} from 'es-toolkit';

import {startBackend} from '../dev/backend/emulators';
import {requireChromium} from '../dev/backend/prerequisites';

// The Firestore emulator keeps serving the listeners of every client that lost its connection.
const BROWSER_SHARD_COUNT = 3;

// In a short run, the JVM's optimizing compiler and concurrent collector cost more than they save.
process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

const [suiteName, ...extraArguments] = process.argv.slice(2);

/** Runs a command against emulators of its own. A failure ends the run, and so the log. */
const runWithBackend = async (command, commandArguments) => {
  const backend = await startBackend();
  const child = spawn(command, [...commandArguments, ...extraArguments], {stdio: 'inherit'});
  const [exitCode] = await once(child, 'exit');
  await backend.stop();
  if (exitCode !== 0) {
    process.exit(1);
  }
};

const runBrowserProject = async projectName => {
  // One process for all functions avoids a cold start for each.
  process.env.LAYLAK_INSPECT_FUNCTIONS = '1';
  for (const shard of range(1, BROWSER_SHARD_COUNT + 1)) {
    await runWithBackend('playwright', [
      'test',
      `--project=${projectName}`,
      `--shard=${shard}/${BROWSER_SHARD_COUNT}`,
    ]);
    process.env.LAYLAK_REUSE_BUILD = '1';
  }
};

const SUITES = {
  all: async () => {
    await runWithBackend('jest', ['--maxWorkers=2']);
    await runBrowserProject('flows');
  },
  screenshots: () => runBrowserProject('screenshots'),
};

requireChromium();
SUITES[suiteName]().then(() => process.exit());
