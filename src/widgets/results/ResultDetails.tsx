import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import {withdrawResultCall} from '../../../domain/results/calls';
import type {ResultFile} from '../../../domain/results/resultFile';
import {canWithdrawResult} from '../../../domain/results/withdrawnResult';
import {useResidentCards} from '../../features/api/residentsApi';
import {useCall} from '../../features/api/useCall';
import {useFormat} from '../../features/localisation/useFormat';
import {useAppNavigation} from '../../features/navigation/routes';
import {useHasRight, useMember} from '../../features/session/useSession';
import {spacing} from '../../shared/theme/metrics';
import {ActionButton} from '../../shared/ui/ActionButton';
import {RowsCard} from '../../shared/ui/Card';
import {ListRow} from '../../shared/ui/ListRow';
import {useUploadText} from '../media/useUploadText';
import {ShareResultCheckbox} from './ShareResultCheckbox';

type ResultDetailsProps = {result: ResultFile};

export const ResultDetails = ({result}: ResultDetailsProps) => {
  const {t} = useTranslation('results');
  const {formatDate, joinParts} = useFormat();
  const navigation = useAppNavigation();
  const canShare = useHasRight('shareResults');
  const canWithdraw = canWithdrawResult(useMember(), result);
  const withdrawResult = useCall(withdrawResultCall);
  const resident = useResidentCards([result.residentId]).data?.[0];
  const uploadText = useUploadText(result);

  const handleWithdraw = async () => {
    await withdrawResult.mutateAsync({resultId: result.id});
    navigation.goBack();
  };

  return (
    <ScrollView tabIndex={0} style={styles.details}>
      <RowsCard>
        <ListRow
          title={joinParts(resident?.fullName, formatDate(result.resultDate))}
          subtitle={t('added', {details: uploadText})}
          trailing={
            canWithdraw && (
              <ActionButton
                label={t('withdraw.action')}
                variant="danger"
                confirmation={{title: t('withdraw.title'), message: t('withdraw.message')}}
                successMessage={t('withdraw.done')}
                action={handleWithdraw}
              />
            )
          }
        />
        {canShare && <ShareResultCheckbox result={result} />}
      </RowsCard>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  details: {flexGrow: 0, maxHeight: '35%', marginBottom: spacing.gutter},
});
