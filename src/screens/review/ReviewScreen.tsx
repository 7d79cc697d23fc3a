import {useTranslation} from 'react-i18next';

import {useReviewList} from '../../features/api/reviewApi';
import {DataList} from '../../shared/ui/screen/DataList';
import {Screen} from '../../shared/ui/screen/Screen';
import {NoReviews} from '../../widgets/review/NoReviews';
import {ReviewCard} from '../../widgets/review/ReviewCard';

export const ReviewScreen = () => {
  const {t} = useTranslation('review');
  return (
    <Screen title={t('title')}>
      <DataList
        source={useReviewList()}
        renderItem={review => <ReviewCard review={review} />}
        empty={<NoReviews />}
      />
    </Screen>
  );
};
