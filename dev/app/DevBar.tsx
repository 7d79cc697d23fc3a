import {type ReactNode, useState, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';

import {ROLES} from '../../domain/access/rights';
import {addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS} from '../../domain/time/duration';
import {getInstant, getLocalDate} from '../../domain/time/zone';
import {signIn} from '../../src/features/api/authApi';
import {colors} from '../../src/shared/theme/colors';
import {DEMO_TIMEZONE} from '../demo/demoHome';
import {DEMO_LOGINS, DEMO_PASSWORD, SECOND_NURSE_LOGIN} from '../demo/logins';
import type {DevEnvironment} from './createDevEnvironment';
import {DevButton} from './DevButton';
import type {SentMail} from './devInbox';
import {InboxPanel} from './InboxPanel';

const LOGINS = [
  ...ROLES.map(role => ({label: role, ...DEMO_LOGINS[role]})),
  {label: 'second nurse', ...SECOND_NURSE_LOGIN},
];
const CLOCK_TIMES = ['07:00', '08:05', '10:20', '12:05', '14:05', '20:05'];
const CLOCK_STEPS = {'+15 min': 15 * MINUTE_MS, '+1 h': HOUR_MS, '+1 day': DAY_MS};
const TEXT_SCALES = [1, 1.3, 1.6, 2];

type DevBarProps = {
  environment: DevEnvironment;
  onOpenMail: (mail: SentMail) => void;
  /** Absent on a phone, where the system settings set the text size. */
  onTextScale?: (scale: number) => void;
};

export const DevBar = ({environment, onOpenMail, onTextScale}: DevBarProps) => {
  const {services, setClock} = environment;
  const isOffline = useSyncExternalStore(
    environment.isOffline.subscribe,
    environment.isOffline.get,
  );
  const [openPanel, setOpenPanel] = useState<string | null>(null);

  const setTimeOfDay = (time: string) =>
    setClock(getInstant(getLocalDate(services.clock.getNow(), DEMO_TIMEZONE), time, DEMO_TIMEZONE));

  const panels: Record<string, ReactNode> = {
    'Sign in as': LOGINS.map(({label, email}) => (
      <DevButton
        key={email}
        label={label}
        onPress={() => signIn(services.backend, {email, password: DEMO_PASSWORD})}
      />
    )),
    Clock: (
      <>
        {CLOCK_TIMES.map(time => (
          <DevButton key={time} label={time} onPress={() => setTimeOfDay(time)} />
        ))}
        {Object.entries(CLOCK_STEPS).map(([label, stepMs]) => (
          <DevButton
            key={label}
            label={label}
            onPress={() => setClock(addMilliseconds(services.clock.getNow(), stepMs))}
          />
        ))}
        <DevButton label="Real time" onPress={() => setClock(null)} />
      </>
    ),
    ...(onTextScale && {
      'Text size': TEXT_SCALES.map(scale => (
        <DevButton key={scale} label={`${scale * 100}%`} onPress={() => onTextScale(scale)} />
      )),
    }),
    Inbox: <InboxPanel environment={environment} onOpenMail={onOpenMail} />,
  };

  return (
    <View role="toolbar" aria-label="Dev bar" style={styles.bar}>
      <View style={styles.row}>
        {Object.keys(panels).map(name => (
          <DevButton
            key={name}
            label={name}
            isActive={name === openPanel}
            onPress={() => setOpenPanel(name === openPanel ? null : name)}
          />
        ))}
        <DevButton
          label={isOffline ? 'Go online' : 'Go offline'}
          isActive={isOffline}
          onPress={() => environment.isOffline.set(!isOffline)}
        />
      </View>
      {openPanel !== null && <View style={styles.row}>{panels[openPanel]}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {gap: 2, padding: 2, backgroundColor: colors.ink},
  row: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 2},
});
