import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import type {ImportProblem} from '../../../domain/import/calls';
import {useFormat} from '../../features/localisation/useFormat';
import {useReasonText} from '../../shared/hooks/useReasonText';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/Card';
import {IconDisc} from '../../shared/ui/Icon';
import {Column, Row} from '../../shared/ui/Layout';
import {useImportText} from './useImportText';

type ImportProblemCardProps = {problem: ImportProblem};

export const ImportProblemCard = ({problem}: ImportProblemCardProps) => {
  const {t} = useTranslation('residentImport');
  const {joinParts} = useFormat();
  const {formatField} = useImportText();
  const getReasonText = useReasonText();
  const {rowNumber, fullName, field, value, reason} = problem;

  return (
    <Card accessible>
      <Row>
        <IconDisc icon={TriangleAlert} tone="red" />
        <Column gap="none" isFilling>
          <AppText variant="strong">{joinParts(t('row', {number: rowNumber}), fullName)}</AppText>
          {field && <AppText variant="caption">{joinParts(formatField(field), value)}</AppText>}
          <AppText variant="label" color="red">
            {getReasonText(reason)}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
};
