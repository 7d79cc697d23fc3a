import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import type {Alert} from '../../../domain/alerts/alert';
import {countDoses, type DoseSummary, listSummarizedDoses} from '../../../domain/doses/doseSummary';
import {addDays} from '../../../domain/time/localDate';
import {useToday} from '../../features/session/useSession';
import {useNow} from '../../shared/hooks/useNow';
import {Badge} from '../../shared/ui/Badge';
import {useAlertText} from '../alerts/useAlertText';
import {DoseStateBadge} from '../medication/DoseStateBadge';

type ResidentBadgeProps = {openAlerts: Alert[]; doseSummary: DoseSummary | undefined};

/** A resident's open alerts or, without any, a late dose. */
export const ResidentBadge = ({openAlerts, doseSummary}: ResidentBadgeProps) => {
  const {t} = useTranslation('residents');
  const describeAlert = useAlertText();
  const now = useNow();
  const today = useToday();

  if (openAlerts.length > 1) {
    return (
      <Badge
        label={t('list.alertCount', {count: openAlerts.length})}
        tone="red"
        icon={TriangleAlert}
      />
    );
  }
  if (openAlerts[0]) {
    const {title, tone, icon} = describeAlert(openAlerts[0]);
    return <Badge label={title} tone={tone} icon={icon} />;
  }
  // A dose of yesterday evening can still be late after midnight.
  const doses = [addDays(today, -1), today].flatMap(date =>
    listSummarizedDoses(doseSummary?.days ?? {}, date),
  );
  return countDoses(doses, now).late > 0 ? <DoseStateBadge state="late" /> : null;
};
