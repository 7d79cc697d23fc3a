import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {REPORT_KINDS, type ReportKind} from '../../features/documents/documentRequest';
import {RowsCard} from '../../shared/ui/Card';
import {Icon} from '../../shared/ui/Icon';
import {ListRow} from '../../shared/ui/ListRow';

type ReportKindPickerProps = {value: ReportKind; onChange: (kind: ReportKind) => void};

export const ReportKindPicker = ({value, onChange}: ReportKindPickerProps) => {
  const {t} = useTranslation('reports');
  return (
    <View role="radiogroup" aria-label={t('kind')}>
      <RowsCard>
        {REPORT_KINDS.map(kind => (
          <ListRow
            key={kind}
            role="radio"
            aria-checked={kind === value}
            title={t(`kinds.${kind}.title`)}
            subtitle={t(`kinds.${kind}.description`)}
            leading={
              kind === value ? (
                <Icon icon={CircleCheck} color="blue" size={26} />
              ) : (
                <Icon icon={Circle} color="outline" size={26} />
              )
            }
            trailing={null}
            onPress={() => onChange(kind)}
          />
        ))}
      </RowsCard>
    </View>
  );
};
