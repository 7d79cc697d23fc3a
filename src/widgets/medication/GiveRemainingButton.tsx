import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {emptyObject} from '../../../domain/calls/fields';
import type {DoseEvent} from '../../../domain/doses/dose';
import type {Resident} from '../../../domain/residents/resident';
import {useRecordDoses} from '../../features/medication/useRecordDoses';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {SubmitButton} from '../../shared/ui/form/SubmitButton';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {Column} from '../../shared/ui/Layout';
import {ListRow} from '../../shared/ui/ListRow';
import {Sheet} from '../../shared/ui/overlay/Sheet';
import {ResidentIdentity} from '../residents/ResidentIdentity';
import {useDoseText} from './useDoseText';

const MIN_BULK_DOSE_COUNT = 2;

type GiveRemainingProps = {resident: Resident; doses: DoseEvent[]};

const ConfirmationSheet = ({
  resident,
  doses,
  onClose,
}: GiveRemainingProps & {onClose: () => void}) => {
  const {t} = useTranslation('doses');
  const {formatName, formatDirections} = useDoseText();
  const recordDoses = useRecordDoses();
  const form = useAppForm({
    schema: emptyObject,
    defaultValues: {},
    onSubmit: () => recordDoses(doses, {state: 'given'}).then(onClose),
  });

  return (
    <Sheet title={t('bulk.title')} onClose={onClose}>
      <ResidentIdentity resident={resident} />
      <Column gap="none">
        {doses.map(dose => (
          <ListRow
            key={dose.id}
            title={formatName(dose)}
            subtitle={formatDirections(dose)}
            leading={<AppText color="muted">{dose.localTime}</AppText>}
          />
        ))}
      </Column>
      <SubmitButton form={form} label={t('bulk.confirm', {count: doses.length})} />
    </Sheet>
  );
};

export const GiveRemainingButton = ({resident, doses}: GiveRemainingProps) => {
  const {t} = useTranslation('doses');
  // While the sheet is open a dose can leave the list, as when a colleague records it, but none joins.
  const [offeredIds, setOfferedIds] = useState<string[]>([]);
  const offeredDoses = doses.filter(dose => offeredIds.includes(dose.id));
  if (offeredIds.length > 0 && offeredDoses.length === 0) {
    setOfferedIds([]);
  }

  return (
    <>
      {doses.length >= MIN_BULK_DOSE_COUNT && (
        <Button
          label={t('bulk.label', {count: doses.length})}
          onPress={() => setOfferedIds(doses.map(dose => dose.id))}
        />
      )}
      {offeredDoses.length > 0 && (
        <ConfirmationSheet
          resident={resident}
          doses={offeredDoses}
          onClose={() => setOfferedIds([])}
        />
      )}
    </>
  );
};
