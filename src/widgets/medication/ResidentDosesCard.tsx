import {memo} from 'react';
import {shallowEqual} from 'react-redux';

import type {Round} from '../../../domain/round/round';
import type {ResidentDoses} from '../../features/medication/groupDoses';
import {useAppNavigation} from '../../features/navigation/routes';
import {Card} from '../../shared/ui/Card';
import {ResidentIdentity} from '../residents/ResidentIdentity';
import {AwayNotice} from './AwayControls';
import {DoseRows} from './DoseRows';

type ResidentDosesCardProps = Omit<ResidentDoses, 'id'> & {round?: Round};

const arePropsEqual = (previous: ResidentDosesCardProps, next: ResidentDosesCardProps): boolean =>
  previous.resident === next.resident &&
  shallowEqual(previous.round, next.round) &&
  shallowEqual(previous.doses, next.doses);

export const ResidentDosesCard = memo(({resident, doses, round}: ResidentDosesCardProps) => {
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
      <DoseRows key={resident.id} resident={resident} doses={doses} round={round} />
    </Card>
  );
}, arePropsEqual);
