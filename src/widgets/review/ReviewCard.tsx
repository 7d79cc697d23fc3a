import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {ResidentReview} from '../../../domain/review/reviewList';
import {useAppNavigation} from '../../features/navigation/routes';
import {Button} from '../../shared/ui/Button';
import {RowsCard} from '../../shared/ui/Card';
import {Row} from '../../shared/ui/Layout';
import {ResidentRow} from '../residents/ResidentRow';
import {ReviewReasonRow} from './ReviewReasonRow';

type ReviewCardProps = {review: ResidentReview};

export const ReviewCard = ({review: {resident, reasons}}: ReviewCardProps) => {
  const {t} = useTranslation('review');
  const {navigate} = useAppNavigation();
  const residentId = resident.id;

  return (
    <View role="group" aria-label={resident.fullName}>
      <RowsCard>
        <Row gap="tiny" isWrapping>
          <ResidentRow
            resident={resident}
            titleVariant="name"
            trailing={null}
            style={styles.resident}
            onPress={() => navigate('Resident', {residentId})}
          />
          <Button
            label={t('note')}
            aria-label={t('noteFor', {name: resident.fullName})}
            variant="secondary"
            icon={NotebookPen}
            onPress={() => navigate('AddNote', {residentId})}
          />
        </Row>
        {reasons.map((reason, index) => (
          <ReviewReasonRow key={index} reason={reason} />
        ))}
      </RowsCard>
    </View>
  );
};

const styles = StyleSheet.create({resident: {flexGrow: 1, flexShrink: 1, flexBasis: 190}});
