import {type ComponentProps, memo} from 'react';
import {shallowEqual} from 'react-redux';

import {useAppNavigation} from '../../features/navigation/routes';
import {Card} from '../../shared/ui/Card';
import {ResidentIdentity} from '../residents/ResidentIdentity';
import {AwayNotice} from './AwayControls';
import {DoseRows} from './DoseRows';

type ResidentDosesCardProps = ComponentProps<typeof DoseRows>;

const arePropsEqual = (previous: ResidentDosesCardProps, next: ResidentDosesCardProps): boolean =>
  previous.resident === next.resident &&
  previous.onOpenDoseChange === next.onOpenDoseChange &&
  shallowEqual(previous.round, next.round) &&
  shallowEqual(previous.doses, next.doses);

export const ResidentDosesCard = memo(({resident, ...rowsProps}: ResidentDosesCardProps) => {
  const navigation = useAppNavigation();
  return (
    <Card role="group" aria-label={resident.fullName}>
      <ResidentIdentity
        resident={resident}
        onPress={() =>
          navigation.navigate('Resident', {residentId: resident.id, tab: 'medications'})
        }
      />
      <AwayNotice resident={resident} />
      {/* The list recycles cards. The key keeps an open sheet from passing to another resident. */}
      <DoseRows key={resident.id} resident={resident} {...rowsProps} />
    </Card>
  );
}, arePropsEqual);
