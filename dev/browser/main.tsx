import './page.css';

import {noop} from 'es-toolkit';
import {browserSessionPersistence} from 'firebase/auth';
import {doc, getDocFromServer} from 'firebase/firestore';
import {flushSync} from 'react-dom';
import {createRoot} from 'react-dom/client';

import {App} from '../../src/app/App';
import {signIn} from '../../src/features/api/authApi';
import {createDevEnvironment} from '../app/createDevEnvironment';
import {DevBar} from '../app/DevBar';
import type {SentMail} from '../app/devInbox';
import {DEMO_LOGINS, DEMO_PASSWORD} from '../demo/logins';
import {getPorts, LOOPBACK_HOST} from '../settings';
import {createBrowserServices} from './createBrowserServices';
import {createTabStorage} from './standIns/tabStorage';
import {TAB_SETTINGS} from './tabSettings';
import {setTextScale} from './textScale';

// Sign-in and storage are per tab, so two tabs are two devices and a reload is a restart.
const environment = createDevEnvironment({
  host: LOOPBACK_HOST,
  ports: getPorts(import.meta.env.LAYLAK_PORT_OFFSET),
  persistence: browserSessionPersistence,
  storage: createTabStorage(),
});
const {isOffline} = environment;

const appRoot = createRoot(document.getElementById('app') as HTMLElement);
const devBarRoot = createRoot(document.getElementById('dev-bar') as HTMLElement);

const openMail = ({requestType, oobLink}: SentMail): void => {
  if (requestType === 'EMAIL_SIGNIN') {
    location.assign(`/${new URL(oobLink).search}`);
  } else {
    window.open(oobLink);
  }
};

const signInOnFirstLoad = async (): Promise<void> => {
  const email = sessionStorage.getItem(TAB_SETTINGS.initialLogin) ?? DEMO_LOGINS.nurse.email;
  sessionStorage.setItem(TAB_SETTINGS.initialLogin, '');
  if (email) {
    await signIn(environment.services.backend, {email, password: DEMO_PASSWORD});
  }
};

isOffline.set(sessionStorage.getItem(TAB_SETTINGS.isOffline) === 'true');
isOffline.subscribe(() => sessionStorage.setItem(TAB_SETTINGS.isOffline, String(isOffline.get())));
setTextScale(Number(sessionStorage.getItem(TAB_SETTINGS.textScale) ?? 1));

const startApp = (): void => appRoot.render(<App services={createBrowserServices(environment)} />);

/** For tests. The emulator evaluates a closed tab's listeners on every write, unless they ended. */
const stopApp = async (): Promise<void> => {
  flushSync(() => appRoot.render(null));
  // This read shares the listeners' stream, so its refusal follows their removal.
  await getDocFromServer(doc(environment.services.backend.firestore, 'facilities/none')).catch(
    noop,
  );
};
Object.assign(window, {startApp, stopApp});

Promise.all([environment.syncClock(), signInOnFirstLoad()]).finally(() => {
  startApp();
  if (sessionStorage.getItem(TAB_SETTINGS.isDevBarHidden) !== 'true') {
    devBarRoot.render(
      <DevBar environment={environment} onOpenMail={openMail} onTextScale={setTextScale} />,
    );
  }
});
