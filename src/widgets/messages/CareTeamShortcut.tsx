import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import {useTranslation} from 'react-i18next';

import {RowsCard} from '../../shared/ui/Card';
import {IconDisc} from '../../shared/ui/Icon';
import {ListRow} from '../../shared/ui/ListRow';

type CareTeamShortcutProps = {onPress: () => void};

export const CareTeamShortcut = ({onPress}: CareTeamShortcutProps) => {
  const {t} = useTranslation('messages');
  return (
    <RowsCard>
      <ListRow
        title={t('careTeamAndFamily')}
        titleVariant="name"
        subtitle={t('new.careTeamHint')}
        leading={<IconDisc icon={HeartHandshake} tone="violet" size={48} />}
        onPress={onPress}
      />
    </RowsCard>
  );
};
