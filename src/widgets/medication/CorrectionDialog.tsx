import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useReasonText} from '../../shared/hooks/useReasonText';
import {ErrorNotice} from '../../shared/ui/Notice';
import {ConfirmDialog} from '../../shared/ui/overlay/ConfirmDialog';

type CorrectionDialogProps = {
  newOutcome: string;
  onConfirm: () => Promise<void>;
  onCancel: () => void;
};

export const CorrectionDialog = ({newOutcome, onConfirm, onCancel}: CorrectionDialogProps) => {
  const {t} = useTranslation('doses');
  const getReasonText = useReasonText();
  const correction = useMutation({mutationFn: onConfirm});

  return (
    <ConfirmDialog
      title={t('correction.title', {outcome: newOutcome})}
      message={t('correction.message')}
      confirmLabel={t('correction.confirm')}
      isBusy={correction.isPending}
      onConfirm={() => correction.mutate()}
      onCancel={onCancel}
    >
      {correction.error && <ErrorNotice message={getReasonText(correction.error)} />}
    </ConfirmDialog>
  );
};
