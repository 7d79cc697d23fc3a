import {useTranslation} from 'react-i18next';

import {useOpenAlerts} from '../../features/api/alertsApi';
import {useReviewList} from '../../features/api/reviewApi';
import {useAppNavigation} from '../../features/navigation/routes';
import {Button} from '../../shared/ui/Button';
import {DataView} from '../../shared/ui/DataView';
import {Row, TwoColumns} from '../../shared/ui/Layout';
import {BrandPanel} from '../../shared/ui/screen/BrandScreen';
import {OpenAlertsGroup} from '../../widgets/alerts/OpenAlertsGroup';
import {HomeLayout} from '../../widgets/home/HomeLayout';
import {PanelCount} from '../../widgets/home/PanelCount';
import {PrnEffectQuestions} from '../../widgets/prn/PrnEffectQuestions';
import {NoReviews} from '../../widgets/review/NoReviews';
import {ReviewCard} from '../../widgets/review/ReviewCard';
import {WitnessRequests} from '../../widgets/stock/WitnessRequests';

const SHOWN_REVIEW_COUNT = 4;

export const DoctorHomeScreen = () => {
  const {t} = useTranslation('review');
  const {navigate} = useAppNavigation();
  const source = useReviewList();
  const alerts = useOpenAlerts();

  return (
    <HomeLayout
      panel={
        <BrandPanel>
          <Row isWrapping>
            <PanelCount
              label={t('title')}
              count={source.data?.length}
              onPress={() => navigate('Review')}
            />
            <PanelCount
              label={t('openAlerts')}
              count={alerts.data?.length}
              onPress={() => navigate('Alerts')}
            />
          </Row>
        </BrandPanel>
      }
    >
      <TwoColumns
        first={
          <DataView source={source}>
            {reviews => (
              <>
                {reviews.length === 0 && <NoReviews />}
                {reviews.slice(0, SHOWN_REVIEW_COUNT).map(review => (
                  <ReviewCard key={review.id} review={review} />
                ))}
                {reviews.length > SHOWN_REVIEW_COUNT && (
                  <Button
                    label={t('seeAll', {residentCount: reviews.length})}
                    variant="secondary"
                    onPress={() => navigate('Review')}
                  />
                )}
              </>
            )}
          </DataView>
        }
        second={
          <>
            <OpenAlertsGroup />
            <WitnessRequests />
            <PrnEffectQuestions />
          </>
        }
      />
    </HomeLayout>
  );
};
