import {randomUUID} from 'node:crypto';

import {DirectServer} from '../../dev/backend/directServer';

export const createProjectId = () => `demo-test-${randomUUID().slice(0, 8)}`;

/** Gives a Jest test file a server on an emulator project of its own. */
export const setUpTestServer = () => {
  const server = new DirectServer(createProjectId());
  afterAll(() => server.close());
  return server;
};
