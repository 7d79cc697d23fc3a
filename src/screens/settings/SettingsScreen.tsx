import {useTranslation} from 'react-i18next';

import {useHasRight} from '../../features/session/useSession';
import {RowsCard} from '../../shared/ui/Card';
import {ScrollScreen} from '../../shared/ui/screen/Screen';
import {ReportsRow} from '../../widgets/reports/ReportsRow';
import {AccountSettings} from '../../widgets/settings/AccountSettings';

export const SettingsScreen = () => {
  const {t} = useTranslation();
  const canBuildReports = useHasRight('buildReports');
  return (
    <ScrollScreen title={t('settings')} width="form">
      {canBuildReports && (
        <RowsCard>
          <ReportsRow />
        </RowsCard>
      )}
      <AccountSettings />
    </ScrollScreen>
  );
};
