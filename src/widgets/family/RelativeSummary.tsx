import {upperFirst} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import type {FamilySummary} from '../../../domain/family/familySummary';
import {useFormat} from '../../features/localisation/useFormat';
import {useFacility} from '../../features/session/useSession';
import {CaptionedGroup, RowsCard} from '../../shared/ui/Card';
import {LabeledValue} from '../../shared/ui/LabeledValue';
import {useResidentText} from '../residents/useResidentText';

type RelativeSummaryProps = {relative: FamilySummary};

export const RelativeSummary = ({relative}: RelativeSummaryProps) => {
  const {t} = useTranslation(['family', 'residents']);
  const {formatDate, joinList, joinParts} = useFormat();
  const {formatAllergies, formatRoom} = useResidentText();
  const facility = useFacility();

  return (
    <CaptionedGroup caption={t('summary')}>
      <RowsCard>
        <LabeledValue
          isLarge
          label={t('home')}
          value={joinParts(facility.name, formatRoom(relative))}
        />
        <LabeledValue
          isLarge
          label={t('residents:fields.birthDate')}
          value={formatDate(relative.birthDate)}
        />
        <LabeledValue
          isLarge
          label={t('residents:fields.allergies')}
          value={joinList(relative.allergies) || upperFirst(formatAllergies(relative))}
        />
      </RowsCard>
    </CaptionedGroup>
  );
};
