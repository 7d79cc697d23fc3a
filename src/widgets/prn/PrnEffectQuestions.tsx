import {useTranslation} from 'react-i18next';

import {PRN_EFFECTS, type PrnEntry} from '../../../domain/prn/prnEntry';
import {isEffectQuestionDue} from '../../../domain/prn/prnLimits';
import {useResident} from '../../features/api/residentsApi';
import {useFormat} from '../../features/localisation/useFormat';
import {usePrnEntriesWithQueue} from '../../features/medication/queuedPrnEntries';
import {usePrnFollowUp} from '../../features/medication/usePrnFollowUp';
import {useNow} from '../../shared/hooks/useNow';
import {ActionButton} from '../../shared/ui/ActionButton';
import {CaptionedGroup, Card} from '../../shared/ui/Card';
import {Column, Row} from '../../shared/ui/Layout';
import {ListRow} from '../../shared/ui/ListRow';
import {useDoseText} from '../medication/useDoseText';

type EffectQuestionProps = {entry: PrnEntry};

const EffectQuestion = ({entry}: EffectQuestionProps) => {
  const {t} = useTranslation(['doses', 'common']);
  const {formatDayTime, joinParts} = useFormat();
  const {formatName} = useDoseText();
  const resident = useResident(entry.residentId).data;
  const queueFollowUp = usePrnFollowUp(entry);

  return (
    <Column gap="none">
      <ListRow
        title={resident?.fullName ?? ''}
        subtitle={joinParts(formatName(entry), entry.reason, formatDayTime(entry.at))}
      />
      <Row gap="small" isWrapping>
        {PRN_EFFECTS.map(effect => {
          const label = t(`prn.effects.${effect}`);
          return (
            <ActionButton
              key={effect}
              label={label}
              variant="secondary"
              successMessage={t('common:saved')}
              action={() => queueFollowUp({kind: 'prnEffect', effect}, label)}
            />
          );
        })}
      </Row>
    </Column>
  );
};

/** Asks, an hour after each PRN dose, whether it helped. Renders nothing when none is waiting. */
export const PrnEffectQuestions = () => {
  const {t} = useTranslation('doses');
  const now = useNow();
  const entries =
    usePrnEntriesWithQueue().data?.filter(entry => isEffectQuestionDue(entry, now)) ?? [];

  return (
    entries.length > 0 && (
      <CaptionedGroup caption={t('prn.effectQuestion')}>
        <Card>
          {entries.map(entry => (
            <EffectQuestion key={entry.id} entry={entry} />
          ))}
        </Card>
      </CaptionedGroup>
    )
  );
};
