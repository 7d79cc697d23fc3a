import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {setResidentStatusCall} from '../../../domain/residents/calls';
import {
  FORMER_STATUSES,
  type FormerStatus,
  type Resident,
} from '../../../domain/residents/resident';
import {useCall} from '../../features/api/useCall';
import {useReasonText} from '../../shared/hooks/useReasonText';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {CheckboxField} from '../../shared/ui/fields/CheckboxField';
import {ChoiceField} from '../../shared/ui/fields/ChoiceField';
import {ErrorNotice} from '../../shared/ui/Notice';
import {buildOptions} from '../../shared/ui/option';
import {Sheet} from '../../shared/ui/overlay/Sheet';
import {ResidentRow} from './ResidentRow';

type DepartureSheetProps = {title: string; resident: Resident; onClose: () => void};

export const DepartureSheet = ({title, resident, onClose}: DepartureSheetProps) => {
  const {t} = useTranslation('residents');
  const getReasonText = useReasonText();
  const setResidentStatus = useCall(setResidentStatusCall);
  const [status, setStatus] = useState<FormerStatus | null>(null);
  const [isDeathConfirmed, setIsDeathConfirmed] = useState(false);
  const statuses = FORMER_STATUSES.filter(candidate => candidate !== resident.status);

  return (
    <Sheet title={title} onClose={onClose}>
      <ResidentRow resident={resident} />
      <ChoiceField
        label={t('departure.question')}
        options={buildOptions(statuses, name => t(`statuses.${name}`))}
        value={status}
        onChange={setStatus}
      />
      <AppText color="muted">{t('departure.consequences')}</AppText>
      {status === 'deceased' && (
        <CheckboxField
          label={t('departure.confirmDeath', {name: resident.fullName})}
          hint={t('departure.deathHint')}
          value={isDeathConfirmed}
          onChange={setIsDeathConfirmed}
        />
      )}
      {setResidentStatus.isError && (
        <ErrorNotice message={getReasonText(setResidentStatus.error)} />
      )}
      {status && (
        <Button
          label={t(`departure.submit.${status}`)}
          variant="danger"
          disabled={status === 'deceased' && !isDeathConfirmed}
          isBusy={setResidentStatus.isPending}
          onPress={() =>
            setResidentStatus.mutate({residentId: resident.id, status}, {onSuccess: onClose})
          }
        />
      )}
    </Sheet>
  );
};
