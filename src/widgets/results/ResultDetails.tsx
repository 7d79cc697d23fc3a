import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {withdrawResultCall} from '../../../domain/results/calls';
import type {ResultFile} from '../../../domain/results/resultFile';
import {canWithdrawResult} from '../../../domain/results/withdrawnResult';
import {useResidentNames} from '../../features/api/residentsApi';
import {useCall} from '../../features/api/useCall';
import {useFormat} from '../../features/localisation/useFormat';
import {useHasRight, useMember} from '../../features/session/useSession';
import {useCloseScreen} from '../../shared/hooks/useCloseScreen';
import {ActionButton} from '../../shared/ui/ActionButton';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/Card';
import {Row} from '../../shared/ui/Layout';
import {useUploadText} from '../media/useUploadText';
import {ShareResultCheckbox} from './ShareResultCheckbox';

type ResultDetailsProps = {result: ResultFile};

export const ResultDetails = ({result}: ResultDetailsProps) => {
  const {t} = useTranslation('results');
  const {formatDate, joinParts} = useFormat();
  const closeScreen = useCloseScreen();
  const canShare = useHasRight('shareResults');
  const canWithdraw = canWithdrawResult(useMember(), result);
  const withdrawResult = useCall(withdrawResultCall);
  const resident = useResidentNames([result.residentId]).data?.[0];
  const uploadText = useUploadText(result);

  const handleWithdraw = async () => {
    await withdrawResult.mutateAsync({resultId: result.id});
    closeScreen();
  };

  return (
    <ScrollView tabIndex={0} style={styles.details}>
      <Card>
        <View accessible>
          <AppText variant="name">{result.title}</AppText>
          <AppText>{joinParts(resident?.fullName, formatDate(result.resultDate))}</AppText>
          <AppText variant="caption">{t('added', {details: uploadText})}</AppText>
        </View>
        {(canShare || canWithdraw) && (
          <Row gap="small" isWrapping>
            {canShare && (
              <View style={styles.share}>
                <ShareResultCheckbox result={result} />
              </View>
            )}
            {canWithdraw && (
              <ActionButton
                label={t('withdraw.action')}
                variant="danger"
                confirmation={{title: t('withdraw.title'), message: t('withdraw.message')}}
                successMessage={t('withdraw.done')}
                action={handleWithdraw}
              />
            )}
          </Row>
        )}
      </Card>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  details: {flexGrow: 0, maxHeight: '40%'},
  share: {flexGrow: 1, flexShrink: 1, flexBasis: 190},
});
