import {execFile} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';

/** Resolves to the command's standard output, and rejects if it exits with an error. */
export const runCommand = async (command, commandArguments, options = {}) =>
  (await promisify(execFile)(command, commandArguments, options)).stdout;

/** Creates a directory outside the project, and removes it after the file's tests. */
export const setUpTemporaryDirectory = () => {
  const directory = mkdtempSync(join(tmpdir(), 'laylak-'));
  afterAll(() => rmSync(directory, {recursive: true}));
  return directory;
};
