import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {setResidentStatusCall} from '../../../domain/residents/calls';
import type {Resident} from '../../../domain/residents/resident';
import {useCall} from '../../features/api/useCall';
import {useHasRight} from '../../features/session/useSession';
import {ActionButton} from '../../shared/ui/ActionButton';
import {Button} from '../../shared/ui/Button';
import {DepartureSheet} from './DepartureSheet';

type ResidentStatusActionsProps = {resident: Resident};

export const ResidentStatusActions = ({resident}: ResidentStatusActionsProps) => {
  const {t} = useTranslation('residents');
  const setResidentStatus = useCall(setResidentStatusCall);
  const canRecordDeparture =
    useHasRight(setResidentStatusCall.right) && resident.status !== 'deceased';
  const canReadmit = useHasRight('admitResidents') && resident.status === 'discharged';
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const departureTitle = t(
    resident.status === 'active' ? 'departure.title' : 'departure.deathTitle',
  );

  return (
    <>
      {canReadmit && (
        <ActionButton
          label={t('readmit.label')}
          confirmation={{title: resident.fullName, message: t('readmit.message')}}
          successMessage={t('readmit.done')}
          action={() => setResidentStatus.mutateAsync({residentId: resident.id, status: 'active'})}
        />
      )}
      {canRecordDeparture && (
        <Button label={departureTitle} variant="neutral" onPress={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && (
        <DepartureSheet
          title={departureTitle}
          resident={resident}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
