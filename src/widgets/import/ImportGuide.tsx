import Columns from 'lucide-react-native/icons/columns-3';
import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import {useTranslation} from 'react-i18next';

import {RowsCard} from '../../shared/ui/Card';
import {IconDisc} from '../../shared/ui/Icon';
import {ListRow} from '../../shared/ui/ListRow';

const TOPICS = [
  {name: 'file', icon: FileSpreadsheet, tone: 'teal'},
  {name: 'columns', icon: Columns, tone: 'violet'},
  {name: 'preview', icon: Eye, tone: 'blue'},
] as const;

export const ImportGuide = () => {
  const {t} = useTranslation('residentImport');
  return (
    <RowsCard>
      {TOPICS.map(({name, icon, tone}) => (
        <ListRow
          key={name}
          title={t(`guide.${name}.title`)}
          subtitle={t(`guide.${name}.message`)}
          leading={<IconDisc icon={icon} tone={tone} />}
        />
      ))}
    </RowsCard>
  );
};
