// Usage: tsx test/runTests.ts <suite> [arguments for the suite's commands]
import {spawn} from 'node:child_process';
import {once} from 'node:events';

import {startBackend} from '../dev/backend/emulators';
import {requireChromium} from '../dev/backend/prerequisites';

const COMMANDS_BY_SUITE = {
  all: [
    ['jest', '--maxWorkers=2'],
    ['playwright', 'test', '--project=flows'],
  ],
  screenshots: [['playwright', 'test', '--project=screenshots']],
};

const runSuite = async ([suiteName, ...extraArguments]) => {
  requireChromium();
  const backend = await startBackend();

  let hasFailed = false;
  for (const [command, ...commandArguments] of COMMANDS_BY_SUITE[suiteName]) {
    const child = spawn(command, [...commandArguments, ...extraArguments], {stdio: 'inherit'});
    const [exitCode] = await once(child, 'exit');
    hasFailed ||= exitCode !== 0;
  }

  await backend.stop();
  process.exit(hasFailed ? 1 : 0);
};

runSuite(process.argv.slice(2));
