import {type NavigationAction, useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';

import {isCloseAction} from '../../hooks/useCloseScreen';
import {DiscardDialog} from '../overlay/DiscardDialog';
import type {AppForm} from './useAppForm';
import {useInputStatus} from './useInputStatus';

type DiscardGuardProps<Values extends FieldValues> = {form: AppForm<Values>};

/** Asks before the user leaves a screen whose form is not saved. */
export const DiscardGuard = <Values extends FieldValues>({form}: DiscardGuardProps<Values>) => {
  const navigation = useNavigation();
  const status = useInputStatus(form);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  const allowAction = (action: NavigationAction) => {
    setBlockedAction(null);
    navigation.dispatch(action);
  };

  usePreventRemove(status !== 'clean', ({data: {action}}) =>
    isCloseAction(action) ? allowAction(action) : setBlockedAction(action),
  );

  return (
    blockedAction && (
      <DiscardDialog
        status={status}
        onConfirm={() => allowAction(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
};
