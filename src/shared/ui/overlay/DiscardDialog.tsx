import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from './ConfirmDialog';

/** What the user would abandon by leaving a form. */
export type InputStatus = 'clean' | 'unsaved' | 'saving';

type DiscardDialogProps = {status: InputStatus; onConfirm: () => void; onCancel: () => void};

export const DiscardDialog = ({status, onConfirm, onCancel}: DiscardDialogProps) => {
  const {t} = useTranslation();
  const keyPrefix = status === 'saving' ? 'stillSaving' : 'discard';
  return (
    <ConfirmDialog
      title={t(`${keyPrefix}.title`)}
      message={t(`${keyPrefix}.message`)}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t(`${keyPrefix}.cancel`)}
      isDestructive
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
};
