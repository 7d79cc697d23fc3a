import KeyRound from 'lucide-react-native/icons/key-round';
import UserPen from 'lucide-react-native/icons/user-pen';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useFormat} from '../../features/localisation/useFormat';
import {useMember} from '../../features/session/useSession';
import {Avatar} from '../../shared/ui/Avatar';
import {RowsCard} from '../../shared/ui/Card';
import {IconDisc} from '../../shared/ui/Icon';
import {ListRow} from '../../shared/ui/ListRow';
import {NameSheet} from './NameSheet';
import {PasswordSheet} from './PasswordSheet';

export const ProfileCard = () => {
  const {t} = useTranslation(['settings', 'common']);
  const {joinParts} = useFormat();
  const member = useMember();
  const [openSheet, setOpenSheet] = useState<'name' | 'password' | null>(null);
  const handleClose = () => setOpenSheet(null);

  return (
    <>
      <RowsCard>
        <ListRow
          title={member.displayName}
          titleVariant="name"
          subtitle={t(`common:roles.${member.role}`)}
          detail={joinParts(member.email)}
          leading={<Avatar name={member.displayName} size={56} />}
        />
        <ListRow
          title={t('name.title')}
          leading={<IconDisc icon={UserPen} tone="muted" />}
          onPress={() => setOpenSheet('name')}
        />
        <ListRow
          title={t('password.title')}
          leading={<IconDisc icon={KeyRound} tone="muted" />}
          onPress={() => setOpenSheet('password')}
        />
      </RowsCard>
      {openSheet === 'name' && <NameSheet onClose={handleClose} />}
      {openSheet === 'password' && <PasswordSheet onClose={handleClose} />}
    </>
  );
};
