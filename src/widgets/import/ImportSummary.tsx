import {uniqBy} from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserCheck from 'lucide-react-native/icons/user-check';
import {useTranslation} from 'react-i18next';

import {hasFileProblem, type ImportPreview, listImportableRows} from '../../../domain/import/calls';
import {AppText} from '../../shared/ui/AppText';
import {Badge} from '../../shared/ui/Badge';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {Row} from '../../shared/ui/Layout';

type ImportSummaryProps = {preview: ImportPreview; isBusy: boolean; onConfirm: () => void};

export const ImportSummary = ({preview, isBusy, onConfirm}: ImportSummaryProps) => {
  const {t} = useTranslation('residentImport');
  if (hasFileProblem(preview)) {
    return null;
  }

  const newCount = listImportableRows(preview).length;
  const duplicateCount = preview.rows.length - newCount;
  const invalidCount = uniqBy(preview.problems, problem => problem.rowNumber).length;

  return (
    <Card>
      <Row gap="small" isWrapping>
        <Badge label={t('summary.new', {count: newCount})} tone="green" icon={Check} />
        {duplicateCount > 0 && (
          <Badge
            label={t('summary.duplicate', {count: duplicateCount})}
            tone="muted"
            icon={UserCheck}
          />
        )}
        {invalidCount > 0 && (
          <Badge
            label={t('summary.invalid', {count: invalidCount})}
            tone="red"
            icon={TriangleAlert}
          />
        )}
      </Row>
      {invalidCount > 0 && <AppText>{t('summary.invalidHint')}</AppText>}
      {newCount > 0 ? (
        <>
          <AppText variant="caption">{t('summary.checkHint')}</AppText>
          <Button label={t('confirm', {count: newCount})} isBusy={isBusy} onPress={onConfirm} />
        </>
      ) : (
        <AppText>{t('summary.nobodyNew')}</AppText>
      )}
    </Card>
  );
};
