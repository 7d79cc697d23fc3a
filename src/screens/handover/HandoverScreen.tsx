import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Alert} from '../../../domain/alerts/alert';
import {DEFAULT_HANDOVER_SCOPE, PERIOD_HOURS} from '../../../domain/handover/handover';
import {useHandover} from '../../features/api/handoverApi';
import {useFormat} from '../../features/localisation/useFormat';
import {AppText} from '../../shared/ui/AppText';
import {Notice} from '../../shared/ui/Notice';
import {buildOptions} from '../../shared/ui/option';
import {DataList} from '../../shared/ui/screen/DataList';
import {Screen} from '../../shared/ui/screen/Screen';
import {SegmentedControl} from '../../shared/ui/SegmentedControl';
import {AlertSheet} from '../../widgets/alerts/AlertSheet';
import {HandoverFooter} from '../../widgets/handover/HandoverFooter';
import {ResidentReportCard} from '../../widgets/handover/ResidentReportCard';
import {UnitFilter} from '../../widgets/residents/UnitFilter';

export const HandoverScreen = () => {
  const {t} = useTranslation('handover');
  const {formatDayTime, addHomeTimeLabel} = useFormat();
  const [scope, setScope] = useState(DEFAULT_HANDOVER_SCOPE);
  const [openAlert, setOpenAlert] = useState<Alert | null>(null);
  const source = useHandover(scope);
  const handover = source.data;

  const header = (
    <>
      <SegmentedControl
        label={t('period')}
        options={buildOptions(PERIOD_HOURS, count => t('hours', {count}))}
        value={scope.periodHours}
        onChange={periodHours => setScope({...scope, periodHours})}
      />
      <UnitFilter value={scope.unit} onChange={unit => setScope({...scope, unit})} />
      {handover && source.isDisconnected && <Notice tone="amber" message={t('stale')} />}
      {handover && (
        <AppText variant="caption">
          {t('since', {time: addHomeTimeLabel(formatDayTime(handover.since))})}
        </AppText>
      )}
    </>
  );

  return (
    <Screen title={t('title')}>
      <DataList
        source={{...source, data: handover?.reports}}
        header={header}
        renderItem={report => <ResidentReportCard report={report} onOpenAlert={setOpenAlert} />}
        footer={handover && <HandoverFooter handover={handover} scope={scope} />}
        empty={null}
      />
      {openAlert && <AlertSheet alert={openAlert} onClose={() => setOpenAlert(null)} />}
    </Screen>
  );
};
