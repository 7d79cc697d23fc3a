import type {LucideIcon} from 'lucide-react-native';
import Image from 'lucide-react-native/icons/image';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pill from 'lucide-react-native/icons/pill';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {useTranslation} from 'react-i18next';

import {
  listRoleCategories,
  type NotificationCategory,
} from '../../../domain/notifications/notification';
import {isCategoryEnabled} from '../../../domain/notifications/preferences';
import {savePreferences, usePreferences} from '../../features/api/notificationsApi';
import {useMember} from '../../features/session/useSession';
import {useIsOnline} from '../../shared/hooks/useIsOnline';
import {useServices} from '../../shared/ports/services';
import type {Tone} from '../../shared/theme/colors';
import {CaptionedGroup, RowsCard} from '../../shared/ui/Card';
import {DataView} from '../../shared/ui/DataView';
import {SwitchField} from '../../shared/ui/fields/SwitchField';
import {IconDisc} from '../../shared/ui/Icon';
import {useToast} from '../../shared/ui/overlay/Toast';

const APPEARANCE_BY_CATEGORY: Record<NotificationCategory, {icon: LucideIcon; tone: Tone}> = {
  alerts: {icon: TriangleAlert, tone: 'red'},
  doseReminders: {icon: Pill, tone: 'green'},
  messages: {icon: MessageCircle, tone: 'violet'},
  photos: {icon: Image, tone: 'teal'},
  invoices: {icon: ReceiptText, tone: 'teal'},
  announcements: {icon: Megaphone, tone: 'blue'},
};

export const NotificationSettings = () => {
  const {t} = useTranslation('settings');
  const {backend} = useServices();
  const {showError} = useToast();
  const {facilityId, id: memberId, role} = useMember();
  const isOnline = useIsOnline();
  const source = usePreferences();

  const handleToggle = (category: NotificationCategory, isEnabled: boolean): void => {
    // A write made offline would be lost if the app closed before it reconnects.
    if (!isOnline || source.isDisconnected) {
      showError('network');
      return;
    }
    savePreferences(backend, {facilityId, memberId, [category]: isEnabled}).catch(showError);
  };

  return (
    <CaptionedGroup caption={t('notifications.title')}>
      <DataView source={source}>
        {preferences => (
          <RowsCard>
            {listRoleCategories(role).map(category => (
              <SwitchField
                key={category}
                label={t(`categories.${category}.label`)}
                hint={t(`categories.${category}.hint`)}
                leading={<IconDisc {...APPEARANCE_BY_CATEGORY[category]} />}
                value={isCategoryEnabled(preferences, category)}
                onChange={isEnabled => handleToggle(category, isEnabled)}
              />
            ))}
          </RowsCard>
        )}
      </DataView>
    </CaptionedGroup>
  );
};
