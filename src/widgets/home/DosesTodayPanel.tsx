import {useTranslation} from 'react-i18next';

import {countFacilityDoses} from '../../../domain/doses/doseSummary';
import {useDoseSummaries} from '../../features/api/dosesApi';
import {useAppNavigation} from '../../features/navigation/routes';
import {useToday} from '../../features/session/useSession';
import {useNow} from '../../shared/hooks/useNow';
import {AppText} from '../../shared/ui/AppText';
import {Row} from '../../shared/ui/Layout';
import {ProgressBar} from '../../shared/ui/ProgressBar';
import {BrandPanel} from '../../shared/ui/screen/BrandScreen';
import {PanelCount} from './PanelCount';

const COUNTED_STATES = ['due', 'late', 'missed'] as const;

export const DosesTodayPanel = () => {
  const {t} = useTranslation('doses');
  const navigation = useAppNavigation();
  const now = useNow();
  const today = useToday();
  const summaries = useDoseSummaries().data;
  const counts = summaries && countFacilityDoses(summaries, today, now);

  return (
    <BrandPanel>
      <Row gap="tiny" isWrapping isSpread>
        <AppText variant="strong" color="onBrand">
          {t('today.title')}
        </AppText>
        {counts && (
          <AppText color="onBrand">
            {counts.total === 0 ? t('today.empty') : t('today.progress', counts)}
          </AppText>
        )}
      </Row>
      <ProgressBar
        label={t('today.title')}
        value={counts?.given ?? 0}
        total={counts?.total ?? 0}
        isOnBrand
      />
      <Row isWrapping>
        {COUNTED_STATES.map(state => (
          <PanelCount
            key={state}
            label={t(`today.${state}`)}
            count={counts?.[state]}
            onPress={() => navigation.navigate('DoseList', {state})}
          />
        ))}
      </Row>
    </BrandPanel>
  );
};
