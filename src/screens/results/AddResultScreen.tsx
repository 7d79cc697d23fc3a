import {useTranslation} from 'react-i18next';

import {RESULT_KINDS} from '../../../domain/results/resultFile';
import {buildResultFormSchema, suggestResultTitle} from '../../../domain/results/resultForm';
import {useCreateResult} from '../../features/api/resultsApi';
import {type PickedFile, useFileUpload} from '../../features/media/useFileUpload';
import type {AppScreenProps} from '../../features/navigation/routes';
import {useMember, useToday} from '../../features/session/useSession';
import {ChoiceField} from '../../shared/ui/fields/ChoiceField';
import {DateTimeField} from '../../shared/ui/fields/DateTimeField';
import {TextField} from '../../shared/ui/fields/TextField';
import {FormField} from '../../shared/ui/form/FormField';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {buildOptions} from '../../shared/ui/option';
import {UploadFormScreen} from '../../widgets/media/UploadFormScreen';
import {useSubmitUpload} from '../../widgets/media/useSubmitUpload';

const getSuggestedTitle = (file: PickedFile | null): string =>
  file && 'name' in file ? suggestResultTitle(file.name) : '';

export const AddResultScreen = ({route}: AppScreenProps<'AddResult'>) => {
  const {residentId} = route.params;
  const {t} = useTranslation('results');
  const today = useToday();
  const createResult = useCreateResult(residentId);
  const upload = useFileUpload({facilityId: useMember().facilityId, residentId, kind: 'result'});
  const submitUpload = useSubmitUpload(upload, t('add.done'));
  const form = useAppForm({
    schema: buildResultFormSchema(today),
    defaultValues: {fileId: '', title: '', kind: 'lab', resultDate: today},
    onSubmit: details => submitUpload(file => createResult(file, details)),
  });

  const handlePick = (file: PickedFile) => {
    const title = form.getValues('title');
    const hasTypedTitle = title !== '' && title !== getSuggestedTitle(upload.file);
    if (!hasTypedTitle) {
      form.setValue('title', getSuggestedTitle(file));
      form.clearErrors('title');
    }
  };

  return (
    <UploadFormScreen
      title={t('add.title')}
      form={form}
      submitLabel={t('add.submit')}
      residentId={residentId}
      fileField={{
        upload,
        label: t('fields.file'),
        hint: t('fields.fileHint'),
        chooseLabel: t('add.choose'),
        acceptsPdf: true,
        onPick: handlePick,
      }}
    >
      <FormField form={form} name="title">
        {field => <TextField {...field} label={t('fields.title')} />}
      </FormField>
      <FormField form={form} name="kind">
        {field => (
          <ChoiceField
            {...field}
            label={t('fields.kind')}
            options={buildOptions(RESULT_KINDS, kind => t(`kinds.${kind}`))}
          />
        )}
      </FormField>
      <FormField form={form} name="resultDate">
        {field => (
          <DateTimeField {...field} label={t('fields.date')} mode="date" initialValue={today} />
        )}
      </FormField>
    </UploadFormScreen>
  );
};
