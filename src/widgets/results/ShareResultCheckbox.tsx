import {useTranslation} from 'react-i18next';

import {shareResultCall} from '../../../domain/results/calls';
import type {ResultFile} from '../../../domain/results/resultFile';
import {useCall} from '../../features/api/useCall';
import {CheckboxField} from '../../shared/ui/fields/CheckboxField';
import {useToast} from '../../shared/ui/overlay/Toast';

type ShareResultCheckboxProps = {result: ResultFile};

/** Shows only what the server has confirmed, so a tick always means that the family can see it. */
export const ShareResultCheckbox = ({result}: ShareResultCheckboxProps) => {
  const {t} = useTranslation('results');
  const {showSuccess, showError} = useToast();
  const shareResult = useCall(shareResultCall);

  const handleChange = async (sharedWithFamily: boolean) => {
    try {
      await shareResult.mutateAsync({resultId: result.id, sharedWithFamily});
      showSuccess(sharedWithFamily ? t('share.started') : t('share.stopped'));
    } catch (error) {
      showError(error);
    }
  };

  return (
    <CheckboxField
      label={shareResult.isPending ? t('share.saving') : t('share.label')}
      value={result.sharedWithFamily}
      onChange={handleChange}
    />
  );
};
