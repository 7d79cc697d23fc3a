import {useTranslation} from 'react-i18next';

import {useRelatives} from '../../features/api/familyApi';
import {useActiveResidents} from '../../features/api/residentsApi';
import {useHasRight, useMember} from '../../features/session/useSession';
import {Card} from '../../shared/ui/Card';
import {DataView} from '../../shared/ui/DataView';
import {ChoiceField} from '../../shared/ui/fields/ChoiceField';
import {SelectField} from '../../shared/ui/fields/SelectField';
import {useResidentText} from '../residents/useResidentText';

const NO_RESIDENT = '';

type SubjectFieldProps = {residentId: string | null; onChange: (residentId: string | null) => void};

const RelativeField = ({residentId, onChange}: SubjectFieldProps) => {
  const {t} = useTranslation('messages');
  return (
    <DataView source={useRelatives()}>
      {relatives => (
        <Card>
          <ChoiceField
            label={t('new.about')}
            options={relatives.map(({id, fullName}) => ({value: id, label: fullName}))}
            value={residentId}
            onChange={onChange}
          />
        </Card>
      )}
    </DataView>
  );
};

const ResidentField = ({residentId, onChange}: SubjectFieldProps) => {
  const {t} = useTranslation('messages');
  const {buildResidentOption} = useResidentText();
  const residents = useActiveResidents().data ?? [];
  return (
    <Card>
      <SelectField
        label={t('new.about')}
        hint={residentId === null ? t('new.aboutHint') : undefined}
        options={[
          {value: NO_RESIDENT, label: t('new.noResident')},
          ...residents.map(buildResidentOption),
        ]}
        value={residentId ?? NO_RESIDENT}
        onChange={value => onChange(value === NO_RESIDENT ? null : value)}
      />
    </Card>
  );
};

/** Chooses the resident that a new conversation is about, where the member has a choice. */
export const SubjectField = (props: SubjectFieldProps) => {
  const canMessageFamilies = useHasRight('messageFamilies');
  const hasSeveralRelatives = useMember().residentIds.length > 1;
  if (canMessageFamilies) {
    return <ResidentField {...props} />;
  }
  return hasSeveralRelatives && <RelativeField {...props} />;
};
