import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../features/navigation/routes';
import {Tile} from './Tile';

type ResidentsTileProps = {count: number | undefined};

export const ResidentsTile = ({count}: ResidentsTileProps) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Tile
      label={t('tabs.Residents')}
      count={count}
      icon={Users}
      tone="violet"
      onPress={() => navigation.navigate('Tabs', {screen: 'Residents'})}
    />
  );
};
