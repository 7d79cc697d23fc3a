import {readdirSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {join, resolve} from 'node:path';

/** Returns the first capture group of every match of `pattern` in the directories' source files. */
export const findInSource = (directories: string[], pattern: RegExp) =>
  directories
    .flatMap(directory =>
      readdirSync(directory, {recursive: true, encoding: 'utf8'}).map(name =>
        join(directory, name),
      ),
    )
    .filter(path => /(?<!\.test)\.tsx?$/.test(path))
    .flatMap(path => [...readFileSync(path, 'utf8').matchAll(pattern)].map(match => match[1]));

/** Concatenates the arrays that the files of a directory export, one file per area. */
export const loadTables = <Row>(directory: string): Row[] => {
  const loadModule = createRequire(resolve('package.json'));
  return readdirSync(directory).flatMap(name =>
    Object.values<Row[]>(loadModule(resolve(directory, name))).flat(),
  );
};
