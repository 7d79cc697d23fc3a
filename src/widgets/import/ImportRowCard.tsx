import {upperFirst} from 'es-toolkit';
import UserCheck from 'lucide-react-native/icons/user-check';
import {useTranslation} from 'react-i18next';

import type {ImportRow} from '../../../domain/import/calls';
import {useFormat} from '../../features/localisation/useFormat';
import {AppText} from '../../shared/ui/AppText';
import {Badge} from '../../shared/ui/Badge';
import {Card} from '../../shared/ui/Card';
import {LabeledValue} from '../../shared/ui/LabeledValue';
import {Column, Row} from '../../shared/ui/Layout';
import {useResidentText} from '../residents/useResidentText';
import {useImportText} from './useImportText';

const LONG_TEXT_FIELDS = ['history', 'emergencyNotes'] as const;

type ImportRowCardProps = {row: ImportRow};

export const ImportRowCard = ({row}: ImportRowCardProps) => {
  const {t} = useTranslation('residentImport');
  const {formatDate, joinParts} = useFormat();
  const {formatRoom, formatBirthDate, formatAllergies} = useResidentText();
  const {formatField} = useImportText();
  const {allergies = [], allergiesAsked = false} = row;

  return (
    <Card accessible>
      <Column gap="none">
        <Row gap="small" isWrapping isSpread>
          <AppText variant="name">{row.fullName}</AppText>
          {row.status !== 'new' && (
            <Badge label={t(`statuses.${row.status}`)} tone="muted" icon={UserCheck} />
          )}
        </Row>
        <AppText variant="caption">
          {joinParts(
            t('row', {number: row.rowNumber}),
            formatBirthDate(row),
            formatRoom(row),
            row.unit,
            row.admittedAt && t('admitted', {date: formatDate(row.admittedAt)}),
          )}
        </AppText>
        <AppText variant="label" color={allergies.length > 0 ? 'red' : 'muted'}>
          {upperFirst(formatAllergies({allergies, allergiesAsked}))}
        </AppText>
      </Column>
      {LONG_TEXT_FIELDS.map(field =>
        row[field] ? (
          <LabeledValue key={field} label={formatField(field)} value={row[field]} />
        ) : null,
      )}
    </Card>
  );
};
