import {useTranslation} from 'react-i18next';

import {useResults} from '../../features/api/resultsApi';
import {CaptionedGroup, RowsCard} from '../../shared/ui/Card';
import {DataView} from '../../shared/ui/DataView';
import {ShowMoreButton} from '../../shared/ui/ShowMoreButton';
import {ResultRow} from '../results/ResultRow';

const PAGE_SIZE = 5;

type SharedResultsProps = {residentId: string};

/** Absent until a result is shared, so that it does not suggest that something is withheld. */
export const SharedResults = ({residentId}: SharedResultsProps) => {
  const {t} = useTranslation('family');
  const source = useResults(residentId, PAGE_SIZE);

  if (!source.data?.length && !source.hasError) {
    return null;
  }
  return (
    <CaptionedGroup caption={t('sharedResults')}>
      <DataView source={source}>
        {results => (
          <RowsCard>
            {results.map(result => (
              <ResultRow key={result.id} result={result} />
            ))}
            <ShowMoreButton pages={source} />
          </RowsCard>
        )}
      </DataView>
    </CaptionedGroup>
  );
};
