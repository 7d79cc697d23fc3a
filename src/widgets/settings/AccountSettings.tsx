import {useTranslation} from 'react-i18next';

import {useFormat} from '../../features/localisation/useFormat';
import {useMember} from '../../features/session/useSession';
import {Avatar} from '../../shared/ui/Avatar';
import {CaptionedGroup, Card, RowsCard} from '../../shared/ui/Card';
import {ListRow} from '../../shared/ui/ListRow';
import {LanguagePicker} from './LanguagePicker';
import {SignOutButton} from './SignOutButton';

export const AccountSettings = () => {
  const {t} = useTranslation();
  const {joinParts} = useFormat();
  const member = useMember();

  return (
    <>
      <RowsCard>
        <ListRow
          title={member.displayName}
          titleVariant="name"
          subtitle={joinParts(t(`roles.${member.role}`), member.email)}
          leading={<Avatar name={member.displayName} size={56} />}
        />
      </RowsCard>
      <CaptionedGroup caption={t('language')}>
        <Card>
          <LanguagePicker />
        </Card>
      </CaptionedGroup>
      <SignOutButton />
    </>
  );
};
