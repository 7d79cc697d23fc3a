import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../shared/ui/Button';
import {DeleteAccountSheet} from './DeleteAccountSheet';

export const DeleteAccountButton = () => {
  const {t} = useTranslation('settings');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={t('deleteAccount.title')} variant="link" onPress={() => setIsOpen(true)} />
      {isOpen && <DeleteAccountSheet onClose={() => setIsOpen(false)} />}
    </>
  );
};
