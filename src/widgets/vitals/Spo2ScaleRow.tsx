import {useTranslation} from 'react-i18next';

import {setSpo2ScaleCall} from '../../../domain/residents/calls';
import type {Resident} from '../../../domain/residents/resident';
import {useCall} from '../../features/api/useCall';
import {useHasRight} from '../../features/session/useSession';
import {ActionButton} from '../../shared/ui/ActionButton';
import {ListRow} from '../../shared/ui/ListRow';

type Spo2ScaleRowProps = {resident: Resident};

export const Spo2ScaleRow = ({resident}: Spo2ScaleRowProps) => {
  const {t} = useTranslation(['vitals', 'common']);
  const setSpo2Scale = useCall(setSpo2ScaleCall);
  const canChange = useHasRight(setSpo2ScaleCall.right) && resident.status === 'active';
  const otherScale = resident.spo2Scale === 1 ? 2 : 1;

  return (
    <ListRow
      title={t('scale.name', {scale: resident.spo2Scale})}
      subtitle={t(`scale.descriptions.${resident.spo2Scale}`)}
      trailing={
        canChange && (
          <ActionButton
            label={t('scale.change', {scale: otherScale})}
            variant="secondary"
            confirmation={{
              title: resident.fullName,
              message: t(`scale.confirmations.${otherScale}`),
            }}
            successMessage={t('common:saved')}
            action={() =>
              setSpo2Scale.mutateAsync({residentId: resident.id, spo2Scale: otherScale})
            }
          />
        )
      }
    />
  );
};
