import {resolve} from 'node:path';

/** Node's own `require`, which loads ES modules. Jest's does not. */
export const requireNatively = process
  .getBuiltinModule('module')
  .createRequire(resolve('package.json'));
