import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';

import {useBillingSettings} from '../../features/api/billingApi';
import {useAppNavigation} from '../../features/navigation/routes';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {Row} from '../../shared/ui/Layout';
import {Notice} from '../../shared/ui/Notice';
import {IssueAllButton} from './IssueAllButton';
import {OutstandingTotal} from './OutstandingTotal';

/** The outstanding total and the steps of a month's billing. */
export const BillingOverview = () => {
  const {t} = useTranslation(['billing', 'common']);
  const navigation = useAppNavigation();
  const settings = useBillingSettings();

  return (
    <>
      {settings.data === null && (
        <Notice
          message={t('settings.missing')}
          action={{label: t('common:add'), onPress: () => navigation.navigate('BillingSettings')}}
        />
      )}
      <Card>
        <OutstandingTotal />
        <Row gap="small" isWrapping>
          <Button
            label={t('form.newTitle')}
            variant="secondary"
            icon={Plus}
            isGrowing
            onPress={() => navigation.navigate('EditInvoice')}
          />
          <Button
            label={t('copy.title')}
            variant="secondary"
            icon={Copy}
            isGrowing
            onPress={() => navigation.navigate('CopyInvoices')}
          />
        </Row>
        <IssueAllButton />
      </Card>
    </>
  );
};
