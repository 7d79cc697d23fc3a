import {useTranslation} from 'react-i18next';

import {useDocumentBuild} from '../../features/api/documentsApi';
import {buildFileName} from '../../features/documents/buildFileName';
import {DOCUMENT_TYPES} from '../../features/documents/documentTypes';
import type {AppScreenProps} from '../../features/navigation/routes';
import {useReasonText} from '../../shared/hooks/useReasonText';
import {ErrorNotice} from '../../shared/ui/Notice';
import {Screen} from '../../shared/ui/screen/Screen';
import {BuildProgress} from '../../widgets/reports/BuildProgress';
import {DocumentPreview} from '../../widgets/reports/DocumentPreview';
import {PartPager} from '../../widgets/reports/PartPager';
import {UnsentEntriesNotice} from '../../widgets/reports/UnsentEntriesNotice';

export const DocumentScreen = ({route}: AppScreenProps<'Document'>) => {
  const {t} = useTranslation(['reports', 'common']);
  const getReasonText = useReasonText();
  const {kind, residentId, subject, startDate, month} = route.params;
  const {pdfBase64, error, retry, part, partCount, selectPart} = useDocumentBuild(route.params);
  const title = t(`kinds.${kind}.title`);
  const hasParts = partCount > 1;
  const fileNameParts = [title, subject, startDate ?? month, hasParts ? String(part) : null];

  return (
    <Screen title={title}>
      {kind !== 'invoice' && <UnsentEntriesNotice residentId={residentId} />}
      {hasParts && <PartPager part={part} partCount={partCount} onChange={selectPart} />}
      {error && (
        <ErrorNotice
          message={getReasonText(error)}
          action={{label: t('common:retry'), onPress: retry}}
        />
      )}
      {!error && !pdfBase64 && <BuildProgress />}
      {pdfBase64 ? (
        <DocumentPreview
          title={title}
          fileName={buildFileName(fileNameParts, 'pdf')}
          base64={pdfBase64}
          isLandscape={DOCUMENT_TYPES[kind].isLandscape ?? false}
        />
      ) : null}
    </Screen>
  );
};
