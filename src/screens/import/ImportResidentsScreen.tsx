import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import {useTranslation} from 'react-i18next';

import {useResidentImport} from '../../features/import/useResidentImport';
import type {AppScreenProps} from '../../features/navigation/routes';
import {useReasonText} from '../../shared/hooks/useReasonText';
import {Button} from '../../shared/ui/Button';
import {ErrorNotice} from '../../shared/ui/Notice';
import {useToast} from '../../shared/ui/overlay/Toast';
import {Screen, ScrollArea} from '../../shared/ui/screen/Screen';
import {ImportGuide} from '../../widgets/import/ImportGuide';
import {ImportRowList} from '../../widgets/import/ImportRowList';
import {ImportSettings} from '../../widgets/import/ImportSettings';
import {ImportSummary} from '../../widgets/import/ImportSummary';

export const ImportResidentsScreen = ({navigation}: AppScreenProps<'ImportResidents'>) => {
  const {t} = useTranslation('residentImport');
  const getReasonText = useReasonText();
  const {showSuccess} = useToast();

  const {draft, isBusy, error, pickFile, changeOptions, commitDraft} = useResidentImport(count => {
    showSuccess(t('done', {count}));
    if (navigation.isFocused()) {
      navigation.popTo('Tabs', {screen: 'Residents'});
    }
  });

  return (
    <Screen title={t('title')} width="form">
      {error && <ErrorNotice message={getReasonText(error)} />}
      {draft ? (
        <ImportRowList preview={draft.preview}>
          <ImportSettings
            draft={draft}
            isBusy={isBusy}
            onPickFile={pickFile}
            onChange={options => changeOptions(draft, options)}
          />
          <ImportSummary
            preview={draft.preview}
            isBusy={isBusy}
            onConfirm={() => commitDraft(draft)}
          />
        </ImportRowList>
      ) : (
        <ScrollArea>
          <ImportGuide />
          <Button
            label={t('chooseFile')}
            icon={FileSpreadsheet}
            isBusy={isBusy}
            onPress={pickFile}
          />
        </ScrollArea>
      )}
    </Screen>
  );
};
