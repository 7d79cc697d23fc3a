import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {AuditEvent} from '../../../domain/audit/auditEvent';
import type {AuditText} from '../../features/audit/auditText';
import {useFormat} from '../../features/localisation/useFormat';
import {spacing} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/Card';
import {IconDisc} from '../../shared/ui/Icon';
import {Column, Divider, Row} from '../../shared/ui/Layout';
import {getAuditAppearance} from './auditAppearance';

type AuditEventCardProps = {event: AuditEvent; text: AuditText};

export const AuditEventCard = ({event, text}: AuditEventCardProps) => {
  const {t} = useTranslation('audit');
  const {formatDayTime, addHomeTimeLabel, joinParts} = useFormat();
  const actorName = event.memberId === null ? t('automatic') : event.memberName;

  return (
    <Card accessible role="group">
      <Row>
        <IconDisc {...getAuditAppearance(event.collection)} />
        <Column gap="none" isFilling>
          <AppText variant="strong">{text.title}</AppText>
          {text.subject ? <AppText>{text.subject}</AppText> : null}
          <AppText variant="caption">
            {joinParts(actorName, addHomeTimeLabel(formatDayTime(event.at)))}
          </AppText>
        </Column>
      </Row>
      {text.lines.length > 0 && (
        <Column gap="small">
          <Divider />
          {text.lines.map(({field, label, value, previousValue}) => (
            <Row key={field} gap="none" isWrapping style={styles.line}>
              <AppText variant="caption" style={styles.label}>
                {label}
              </AppText>
              <View style={styles.values}>
                <AppText variant="label">{joinParts(value)}</AppText>
                {previousValue !== null && (
                  <AppText variant="caption">{t('before', {value: previousValue})}</AppText>
                )}
              </View>
            </Row>
          ))}
        </Column>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  line: {alignItems: 'flex-start', columnGap: spacing.gutter},
  label: {flexBasis: 120, flexGrow: 1},
  values: {flexBasis: 160, flexGrow: 4},
});
