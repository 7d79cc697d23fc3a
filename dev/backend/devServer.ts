import type {Server} from 'node:http';

import cors from 'cors';
import express from 'express';

import type {DevInbox, SentMail, SentPush} from '../app/devInbox';
import {createMediaRouter} from '../media/mediaRouter';
import {LOOPBACK_HOST, PROJECT_ID} from '../settings';
import {createDevDependencies} from './createDevDependencies';
import {getOrigin, PORTS} from './environment';
import {getClockOffsetMs} from './sharedClock';

const LOOPBACK_ORIGIN = /^http:\/\/(127\.0\.0\.1|localhost):\d+$/;

const listSentMails = async (): Promise<SentMail[]> => {
  const response = await fetch(`${getOrigin('auth')}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  const {oobCodes} = (await response.json()) as {oobCodes: SentMail[]};
  return oobCodes.reverse();
};

/** Serves the state that the stand-ins of several devices share. */
export const startDevServer = (): Server => {
  const app = express();
  app.use(cors({origin: LOOPBACK_ORIGIN}));
  app.use('/media', createMediaRouter(createDevDependencies()));
  app.get('/clock', (_request, response) => {
    response.json({offsetMs: getClockOffsetMs()});
  });

  const pushes: SentPush[] = [];
  app.post('/inbox/pushes', express.json({limit: '1mb'}), (request, response) => {
    pushes.unshift(...(request.body as SentPush[]));
    response.end();
  });
  app.get('/inbox', async (_request, response) => {
    const inbox: DevInbox = {mails: await listSentMails(), pushes};
    response.json(inbox);
  });
  return app.listen(PORTS.devServer, LOOPBACK_HOST);
};
