import FlaskConical from 'lucide-react-native/icons/flask-conical';
import {useTranslation} from 'react-i18next';

import type {Resident} from '../../../domain/residents/resident';
import {groupResults} from '../../../domain/results/groupResults';
import {useResults} from '../../features/api/resultsApi';
import {useHasMediaStore} from '../../features/media/useMediaUrl';
import {useHasRight} from '../../features/session/useSession';
import {CaptionedGroup, RowsCard} from '../../shared/ui/Card';
import {LoadStatus} from '../../shared/ui/DataView';
import {EmptyState} from '../../shared/ui/EmptyState';
import {ShowMoreButton} from '../../shared/ui/ShowMoreButton';
import {MediaStoreNotice} from '../media/MediaStoreNotice';
import {ResultRow} from './ResultRow';

type ResultsTabProps = {resident: Resident};

export const ResultsTab = ({resident}: ResultsTabProps) => {
  const {t} = useTranslation('results');
  const source = useResults(resident.id);
  const canUpload = useHasRight('uploadResults') && resident.status === 'active';

  if (!useHasMediaStore()) {
    return <MediaStoreNotice />;
  }
  return (
    <>
      <LoadStatus source={source} />
      {source.data?.length === 0 && (
        <EmptyState
          icon={FlaskConical}
          title={t('empty.title')}
          message={canUpload ? t('empty.uploader') : t('empty.reader')}
        />
      )}
      {groupResults(source.data ?? []).map(({kind, results}) => (
        <CaptionedGroup key={kind} caption={t(`kinds.${kind}`)}>
          <RowsCard>
            {results.map(result => (
              <ResultRow key={result.id} result={result} />
            ))}
          </RowsCard>
        </CaptionedGroup>
      ))}
      <ShowMoreButton pages={source} />
    </>
  );
};
