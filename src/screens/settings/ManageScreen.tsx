import Clock from 'lucide-react-native/icons/clock';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../features/navigation/routes';
import {RowsCard} from '../../shared/ui/Card';
import {IconDisc} from '../../shared/ui/Icon';
import {ListRow} from '../../shared/ui/ListRow';
import {ScrollScreen} from '../../shared/ui/screen/Screen';
import {MediaStoreNotice} from '../../widgets/media/MediaStoreNotice';
import {ReportsRow} from '../../widgets/reports/ReportsRow';
import {AccountSettings} from '../../widgets/settings/AccountSettings';

export const ManageScreen = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <ScrollScreen title={t('tabs.Manage')} width="form">
      <RowsCard>
        <ReportsRow />
        <ListRow
          title={t('title', {ns: 'members'})}
          leading={<IconDisc icon={UserPlus} tone="violet" />}
          onPress={() => navigation.navigate('Members')}
        />
        <ListRow
          title={t('title', {ns: 'residentImport'})}
          leading={<IconDisc icon={FileSpreadsheet} tone="teal" />}
          onPress={() => navigation.navigate('ImportResidents')}
        />
        <ListRow
          title={t('doseTimes', {ns: 'facility'})}
          leading={<IconDisc icon={Clock} tone="blue" />}
          onPress={() => navigation.navigate('DoseTimes')}
        />
        <ListRow
          title={t('title', {ns: 'audit'})}
          leading={<IconDisc icon={ScrollText} tone="amber" />}
          onPress={() => navigation.navigate('AuditTrail')}
        />
      </RowsCard>
      <MediaStoreNotice />
      <AccountSettings />
    </ScrollScreen>
  );
};
