import {readFileSync} from 'node:fs';

import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {doc, setDoc, setLogLevel} from 'firebase/firestore';

import {PORTS} from '../../../dev/backend/environment';
import {LOOPBACK_HOST} from '../../../dev/settings';
import {buildClaims} from '../../../domain/members/member';
import {createProjectId} from '../../support/testServer';
import {PERSONAS} from './personas';

/** Loads firestore.rules into a project of its own, with a client for each persona. */
export const setUpRulesEnvironment = () => {
  const clientsByPersona = {};
  let environment;

  const runWithoutRules = action =>
    environment.withSecurityRulesDisabled(context => action(context.firestore()));

  const seedDocuments = dataByPath =>
    runWithoutRules(firestore =>
      Promise.all(
        Object.entries(dataByPath).map(([path, data]) => setDoc(doc(firestore, path), data)),
      ),
    );

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: createProjectId(),
      firestore: {
        host: LOOPBACK_HOST,
        port: PORTS.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
    for (const member of PERSONAS) {
      clientsByPersona[member.id] = environment
        .authenticatedContext(member.authUserId, buildClaims(member))
        .firestore();
    }
    clientsByPersona.noFacility = environment.authenticatedContext('uid-noFacility').firestore();
    clientsByPersona.signedOut = environment.unauthenticatedContext().firestore();
  });

  beforeEach(async () => {
    await environment.clearFirestore();
    await seedDocuments(
      Object.fromEntries(PERSONAS.map(member => [`members/${member.id}`, member])),
    );
  });

  afterAll(() => environment.cleanup());

  return {getClient: persona => clientsByPersona[persona], seedDocuments, runWithoutRules};
};
