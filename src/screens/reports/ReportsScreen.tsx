import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getDefaultStartDate, type PeriodLength} from '../../../domain/reports/period';
import {getMonth} from '../../../domain/time/localMonth';
import {useAllResidents} from '../../features/api/residentsApi';
import type {ReportKind} from '../../features/documents/documentRequest';
import {DOCUMENT_TYPES} from '../../features/documents/documentTypes';
import type {AppScreenProps} from '../../features/navigation/routes';
import {useToday} from '../../features/session/useSession';
import {useLanguage} from '../../shared/hooks/useLanguage';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {ChoiceField} from '../../shared/ui/fields/ChoiceField';
import {MonthField} from '../../shared/ui/fields/MonthField';
import {ScrollScreen} from '../../shared/ui/screen/Screen';
import {PeriodFields} from '../../widgets/reports/PeriodFields';
import {ReportKindPicker} from '../../widgets/reports/ReportKindPicker';
import {ALL_RESIDENTS, ResidentSelectField} from '../../widgets/residents/ResidentSelectField';
import {LANGUAGE_OPTIONS} from '../../widgets/settings/LanguagePicker';

export const ReportsScreen = ({route, navigation}: AppScreenProps<'Reports'>) => {
  const {t} = useTranslation('reports');
  const today = useToday();
  const residents = useAllResidents().data ?? [];
  const [kind, setKind] = useState<ReportKind>('clinicalReport');
  const [residentId, setResidentId] = useState(route.params?.residentId ?? ALL_RESIDENTS);
  const [month, setMonth] = useState(getMonth(today));
  const [language, setLanguage] = useState(useLanguage());
  const [hasFailedSubmit, setHasFailedSubmit] = useState(false);
  const [periodChoice, setPeriodChoice] = useState({
    period: 'week' as PeriodLength,
    startDate: getDefaultStartDate('week', today),
  });
  const {allowsAllResidents, timeRange} = DOCUMENT_TYPES[kind];
  const isResidentMissing = residentId === ALL_RESIDENTS && !allowsAllResidents;

  const handleSubmit = () => {
    setHasFailedSubmit(isResidentMissing);
    if (isResidentMissing) {
      return;
    }
    const subject = residents.find(resident => resident.id === residentId)?.fullName;
    navigation.navigate('Document', {
      kind,
      language,
      ...(residentId !== ALL_RESIDENTS && {residentId, subject}),
      ...(timeRange === 'period' && periodChoice),
      ...(timeRange === 'month' && {month}),
    });
  };

  return (
    <ScrollScreen title={t('title')} width="form">
      <ReportKindPicker value={kind} onChange={setKind} />
      <Card>
        <ResidentSelectField
          hasAllOption={allowsAllResidents}
          error={hasFailedSubmit && isResidentMissing ? t('chooseResident') : undefined}
          value={residentId}
          onChange={setResidentId}
        />
        {timeRange === 'period' && <PeriodFields value={periodChoice} onChange={setPeriodChoice} />}
        {timeRange === 'month' && (
          <MonthField label={t('periods.month')} today={today} value={month} onChange={setMonth} />
        )}
        <ChoiceField
          label={t('language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
        />
      </Card>
      <Button label={t('submit')} onPress={handleSubmit} />
    </ScrollScreen>
  );
};
