import {noop} from 'es-toolkit';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';

import {queryActiveSummaries} from '../../../domain/doses/queries';
import {LINK_PREFIX} from '../../../domain/notifications/notification';
import {isCategoryEnabled} from '../../../domain/notifications/preferences';
import {listReminderTimes} from '../../../domain/notifications/reminders';
import {useLanguage} from '../../shared/hooks/useLanguage';
import {useNow} from '../../shared/hooks/useNow';
import {useServices} from '../../shared/ports/services';
import {useIsInitialLoadDone} from '../api/live/useIsInitialLoadDone';
import {useLiveQuery} from '../api/live/useLive';
import {usePreferences} from '../api/notificationsApi';
import {useFacility, useHasRight} from '../session/useSession';
import {useNotificationAccess} from './useNotificationAccess';

/** Undefined until the data has loaded, so that an offline start keeps the scheduled reminders. */
const useReminderTimes = (): Date[] | undefined => {
  const facility = useFacility();
  const now = useNow();
  const canRecordDoses = useHasRight('recordDoses');
  const preferences = usePreferences().data;
  const isEnabled = canRecordDoses && isCategoryEnabled(preferences ?? null, 'doseReminders');
  const isInitialLoadDone = useIsInitialLoadDone();
  const summaries = useLiveQuery(
    isEnabled && isInitialLoadDone ? queryActiveSummaries({facilityId: facility.id}) : null,
  ).data;

  if (!isInitialLoadDone || preferences === undefined || summaries === undefined) {
    return undefined;
  }
  return listReminderTimes(summaries, facility, now);
};

/** Keeps one local reminder scheduled for each coming round. */
export const useDoseReminders = (): void => {
  const {t} = useTranslation('settings');
  const {notifications} = useServices();
  const language = useLanguage();
  const {isAllowed, hasExactAlarms} = useNotificationAccess() ?? {};
  const times = useReminderTimes();
  const scheduleKey = times?.map(time => time.getTime()).join();

  const scheduleReminders = useEffectEvent(async () => {
    if (times) {
      await notifications.replaceReminders(times, {
        title: t('reminder.title'),
        body: t('reminder.body'),
        category: 'doseReminders',
        link: `${LINK_PREFIX}round`,
      });
    }
  });
  useEffect(() => {
    scheduleReminders().catch(noop);
  }, [hasExactAlarms, isAllowed, language, scheduleKey]);
};
