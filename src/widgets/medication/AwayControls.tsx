import DoorOpen from 'lucide-react-native/icons/door-open';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ABSENCE_REASONS} from '../../../domain/absences/absence';
import {setResidentAwayCall} from '../../../domain/absences/calls';
import type {Resident} from '../../../domain/residents/resident';
import {useCall} from '../../features/api/useCall';
import {useFormat} from '../../features/localisation/useFormat';
import {useHasRight} from '../../features/session/useSession';
import {ActionButton} from '../../shared/ui/ActionButton';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {ChoiceField} from '../../shared/ui/fields/ChoiceField';
import {FormField} from '../../shared/ui/form/FormField';
import {SubmitButton} from '../../shared/ui/form/SubmitButton';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {Notice} from '../../shared/ui/Notice';
import {buildOptions} from '../../shared/ui/option';
import {Sheet} from '../../shared/ui/overlay/Sheet';

type AwayProps = {resident: Resident};

export const AwayNotice = ({resident: {awaySince}}: AwayProps) => {
  const {t} = useTranslation('doses');
  const {formatDayTime} = useFormat();
  return (
    awaySince && (
      <Notice
        tone="muted"
        icon={DoorOpen}
        message={t('away.notice', {time: formatDayTime(awaySince)})}
      />
    )
  );
};

const AwaySheet = ({resident, onClose}: AwayProps & {onClose: () => void}) => {
  const {t} = useTranslation('doses');
  const setResidentAway = useCall(setResidentAwayCall);
  const form = useAppForm({
    schema: setResidentAwayCall.input,
    defaultValues: {residentId: resident.id, isAway: true, reason: 'hospital'},
    onSubmit: values => setResidentAway.mutateAsync(values).then(onClose),
  });

  return (
    <Sheet title={resident.fullName} onClose={onClose}>
      <AppText color="muted">{t('away.message')}</AppText>
      <FormField form={form} name="reason">
        {field => (
          <ChoiceField
            {...field}
            label={t('form.reason')}
            options={buildOptions(ABSENCE_REASONS, reason => t(`away.reasons.${reason}`))}
          />
        )}
      </FormField>
      <SubmitButton form={form} label={t('away.submit')} />
    </Sheet>
  );
};

export const AwayButton = ({resident}: AwayProps) => {
  const {t} = useTranslation('doses');
  const canEdit = useHasRight('editResidents');
  const setResidentAway = useCall(setResidentAwayCall);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!canEdit) {
    return null;
  }
  return (
    <>
      {resident.awaySince ? (
        <ActionButton
          label={t('away.markBack')}
          variant="secondary"
          icon={DoorOpen}
          isGrowing
          successMessage={t('away.back')}
          action={() => setResidentAway.mutateAsync({residentId: resident.id, isAway: false})}
        />
      ) : (
        <Button
          label={t('away.markAway')}
          variant="secondary"
          icon={DoorOpen}
          isGrowing
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <AwaySheet resident={resident} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
};
