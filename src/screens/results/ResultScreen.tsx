import FileX from 'lucide-react-native/icons/file-x';
import {useTranslation} from 'react-i18next';

import {useResult} from '../../features/api/resultsApi';
import type {AppScreenProps} from '../../features/navigation/routes';
import {LoadStatus} from '../../shared/ui/DataView';
import {EmptyState} from '../../shared/ui/EmptyState';
import {Screen} from '../../shared/ui/screen/Screen';
import {ResultDetails} from '../../widgets/results/ResultDetails';
import {ResultFileView} from '../../widgets/results/ResultFileView';

export const ResultScreen = ({route}: AppScreenProps<'Result'>) => {
  const {t} = useTranslation('results');
  const source = useResult(route.params.resultId);
  const result = source.data;

  return (
    <Screen title={t('title')}>
      <LoadStatus source={source} />
      {result === null && (
        <EmptyState icon={FileX} title={t('missing.title')} message={t('missing.message')} />
      )}
      {result && (
        <>
          <ResultDetails result={result} />
          <ResultFileView key={result.id} result={result} />
        </>
      )}
    </Screen>
  );
};
