import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../shared/ui/AppText';
import {IconButton} from '../../shared/ui/Button';
import {RowsCard} from '../../shared/ui/Card';
import {Column, Row} from '../../shared/ui/Layout';

type PartPagerProps = {part: number; partCount: number; onChange: (part: number) => void};

export const PartPager = ({part, partCount, onChange}: PartPagerProps) => {
  const {t} = useTranslation('reports');
  return (
    <RowsCard>
      <Row gap="none">
        <IconButton
          label={t('parts.previous')}
          icon={ChevronLeft}
          isDirectional
          disabled={part === 1}
          onPress={() => onChange(part - 1)}
        />
        <Column gap="none" isFilling>
          <AppText variant="strong" isCentered>
            {t('parts.current', {part, partCount})}
          </AppText>
          <AppText variant="caption" isCentered>
            {t('parts.hint')}
          </AppText>
        </Column>
        <IconButton
          label={t('parts.next')}
          icon={ChevronRight}
          isDirectional
          disabled={part === partCount}
          onPress={() => onChange(part + 1)}
        />
      </Row>
    </RowsCard>
  );
};
