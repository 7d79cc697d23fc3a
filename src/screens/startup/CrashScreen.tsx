import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import {useTranslation} from 'react-i18next';

import {Button} from '../../shared/ui/Button';
import {EmptyState} from '../../shared/ui/EmptyState';
import {ScrollScreen} from '../../shared/ui/screen/Screen';

type CrashScreenProps = {onRetry: () => void};

export const CrashScreen = ({onRetry}: CrashScreenProps) => {
  const {t} = useTranslation();
  return (
    <ScrollScreen width="form">
      <EmptyState icon={LifeBuoy} title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('retry')} onPress={onRetry} />
      </EmptyState>
    </ScrollScreen>
  );
};
