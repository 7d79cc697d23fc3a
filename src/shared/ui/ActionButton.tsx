import {type ComponentProps, useState} from 'react';

import {Button} from './Button';
import {ConfirmDialog} from './overlay/ConfirmDialog';
import {useToast} from './overlay/Toast';

type ActionButtonProps = Omit<ComponentProps<typeof Button>, 'onPress' | 'isBusy'> & {
  action: () => Promise<unknown>;
  successMessage?: string;
  /** If set, a dialog asks this before the action runs. */
  confirmation?: {title: string; message: string};
};

/** A button that runs an asynchronous action, and reports its outcome in a toast. */
export const ActionButton = ({
  action,
  successMessage,
  confirmation,
  ...buttonProps
}: ActionButtonProps) => {
  const {showSuccess, showError} = useToast();
  const [status, setStatus] = useState<'idle' | 'confirming' | 'running'>('idle');

  const runAction = async () => {
    setStatus('running');
    try {
      await action();
      if (successMessage) {
        showSuccess(successMessage);
      }
    } catch (error) {
      showError(error);
    }
    setStatus('idle');
  };

  return (
    <>
      <Button
        {...buttonProps}
        isBusy={status === 'running'}
        onPress={confirmation ? () => setStatus('confirming') : runAction}
      />
      {confirmation && status === 'confirming' && (
        <ConfirmDialog
          {...confirmation}
          confirmLabel={buttonProps.label}
          isDestructive={buttonProps.variant === 'danger'}
          onConfirm={runAction}
          onCancel={() => setStatus('idle')}
        />
      )}
    </>
  );
};
