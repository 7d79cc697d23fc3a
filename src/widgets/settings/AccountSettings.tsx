import {useTranslation} from 'react-i18next';

import {updateOwnProfileCall} from '../../../domain/account/calls';
import {useCall} from '../../features/api/useCall';
import {CaptionedGroup, Card} from '../../shared/ui/Card';
import {DeleteAccountButton} from './DeleteAccountButton';
import {LanguagePicker} from './LanguagePicker';
import {NotificationAccessNotice} from './NotificationAccessNotice';
import {NotificationSettings} from './NotificationSettings';
import {ProfileCard} from './ProfileCard';
import {SignOutButton} from './SignOutButton';

export const AccountSettings = () => {
  const {t} = useTranslation();
  // A failure is not shown: screens and pushes follow the device's language, not the profile's.
  const updateOwnProfile = useCall(updateOwnProfileCall);

  return (
    <>
      <ProfileCard />
      <CaptionedGroup caption={t('language')}>
        <Card>
          <LanguagePicker onChange={language => updateOwnProfile.mutate({language})} />
        </Card>
      </CaptionedGroup>
      <NotificationAccessNotice />
      <NotificationSettings />
      <SignOutButton />
      <DeleteAccountButton />
    </>
  );
};
