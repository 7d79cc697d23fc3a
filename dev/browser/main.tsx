import './page.css';

import {browserSessionPersistence} from 'firebase/auth';
import {disableNetwork} from 'firebase/firestore';
import type {ReactNode} from 'react';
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

const renderInto = (elementId: string, content: ReactNode): void =>
  createRoot(document.getElementById(elementId) as HTMLElement).render(content);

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

// The emulator keeps evaluating a closed tab's listeners on every write unless they are ended.
window.addEventListener('pagehide', () => disableNetwork(environment.services.backend.firestore));

Promise.all([environment.syncClock(), signInOnFirstLoad()]).finally(() => {
  renderInto('app', <App services={createBrowserServices(environment)} />);
  if (sessionStorage.getItem(TAB_SETTINGS.isDevBarHidden) !== 'true') {
    renderInto(
      'dev-bar',
      <DevBar environment={environment} onOpenMail={openMail} onTextScale={setTextScale} />,
    );
  }
});
