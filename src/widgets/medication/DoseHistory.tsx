import {useTranslation} from 'react-i18next';

import type {DoseEntry} from '../../../domain/doses/dose';
import {listEffectiveEntries} from '../../../domain/doses/doseState';
import {useFormat} from '../../features/localisation/useFormat';
import {AppText} from '../../shared/ui/AppText';
import {Badge} from '../../shared/ui/Badge';
import {Button} from '../../shared/ui/Button';
import {IconDisc} from '../../shared/ui/Icon';
import {Column} from '../../shared/ui/Layout';
import {ListRow} from '../../shared/ui/ListRow';
import {getDoseAppearance} from './doseAppearance';
import {useDoseText} from './useDoseText';

type DoseHistoryProps = {
  entries: DoseEntry[];
  correctableEntries: DoseEntry[];
  onCorrect: (entry: DoseEntry) => void;
};

/** Every entry of a dose, including those that were corrected. */
export const DoseHistory = ({entries, correctableEntries, onCorrect}: DoseHistoryProps) => {
  const {t} = useTranslation('doses');
  const {formatDayTime, joinParts} = useFormat();
  const {formatReason} = useDoseText();
  const effectiveEntries = listEffectiveEntries(entries);

  const describeEntry = (entry: DoseEntry): string =>
    joinParts(
      entry.corrects && t('history.correction'),
      formatReason(entry.reason),
      entry.memberName ?? t('history.automatic'),
      entry.firstRecordedByName && t('history.firstRecordedBy', {name: entry.firstRecordedByName}),
      entry.receivedAt
        ? t('history.received', {time: formatDayTime(entry.receivedAt)})
        : t('marks.pending'),
      ...entry.flags.map(flag => t(`flags.${flag}`)),
    );

  const renderTrailing = (entry: DoseEntry) => {
    if (correctableEntries.includes(entry)) {
      return (
        <Button
          label={t('correction.start')}
          variant="secondary"
          onPress={() => onCorrect(entry)}
        />
      );
    }
    return (
      entry.state !== 'due' &&
      !effectiveEntries.includes(entry) && <Badge label={t('history.replaced')} tone="muted" />
    );
  };

  if (entries.length === 0) {
    return null;
  }
  return (
    <Column gap="none">
      <AppText variant="caption">{t('history.title')}</AppText>
      {entries.map(entry => (
        <ListRow
          key={entry.id}
          title={joinParts(t(`outcomes.${entry.state}`), formatDayTime(entry.at))}
          subtitle={describeEntry(entry)}
          leading={<IconDisc {...getDoseAppearance(entry.state)} />}
          trailing={renderTrailing(entry)}
        />
      ))}
    </Column>
  );
};
