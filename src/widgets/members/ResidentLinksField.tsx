import {without} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useActiveResidents, useResidentCards} from '../../features/api/residentsApi';
import {ChipListField} from '../../shared/ui/fields/ChipListField';
import type {FieldProps} from '../../shared/ui/fields/FieldFrame';
import {OptionSheet} from '../../shared/ui/fields/OptionSheet';
import {useResidentText} from '../residents/useResidentText';

export const ResidentLinksField = ({
  value,
  error,
  onChange,
}: Omit<FieldProps<string[]>, 'label'>) => {
  const {t} = useTranslation('members');
  const {buildResidentOption} = useResidentText();
  const linkedIds = value ?? [];
  const linkedCards = useResidentCards(linkedIds).data ?? [];
  const unlinked = (useActiveResidents().data ?? []).filter(
    resident => !linkedIds.includes(resident.id),
  );
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <ChipListField
        label={t('linkedResidents')}
        error={error}
        items={linkedCards.map(card => ({value: card.id, label: card.fullName}))}
        addLabel={t('linkResident')}
        onAdd={() => setIsChoosing(true)}
        onRemove={residentId => onChange(without(linkedIds, residentId))}
      />
      {isChoosing && (
        <OptionSheet
          title={t('linkResident')}
          options={unlinked.map(buildResidentOption)}
          onSelect={residentId => onChange([...linkedIds, residentId])}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
};
