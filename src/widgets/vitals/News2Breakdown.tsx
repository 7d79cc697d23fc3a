import {useTranslation} from 'react-i18next';

import {NEWS2_PARTS, type News2Result} from '../../../domain/vitals/news2';
import {useFormat} from '../../features/localisation/useFormat';
import type {Tone} from '../../shared/theme/colors';
import {AppText} from '../../shared/ui/AppText';
import {Badge} from '../../shared/ui/Badge';
import {Row} from '../../shared/ui/Layout';
import {Notice} from '../../shared/ui/Notice';

const TONES_BY_POINTS: Tone[] = ['muted', 'amber', 'amber', 'red'];

type News2BreakdownProps = {result: News2Result};

/** What a score prompts, the points of each part, and the parts that are missing. */
export const News2Breakdown = ({result: {points, trigger}}: News2BreakdownProps) => {
  const {t} = useTranslation('vitals');
  const {joinList} = useFormat();
  const missingParts = NEWS2_PARTS.filter(part => points[part] === null);

  return (
    <>
      {trigger && (
        <Notice
          tone={trigger === 'emergency' ? 'red' : 'amber'}
          message={t(`news2.prompts.${trigger}`)}
        />
      )}
      <Row gap="small" isWrapping>
        {NEWS2_PARTS.map(part => {
          const partPoints = points[part];
          return (
            partPoints !== null && (
              <Badge
                key={part}
                label={t('news2.partPoints', {part: t(`news2.parts.${part}`), count: partPoints})}
                tone={TONES_BY_POINTS[partPoints] ?? 'red'}
              />
            )
          );
        })}
      </Row>
      {missingParts.length > 0 && (
        <AppText variant="caption">
          {t('news2.missing', {
            parts: joinList(missingParts.map(part => t(`news2.parts.${part}`))),
          })}
        </AppText>
      )}
    </>
  );
};
