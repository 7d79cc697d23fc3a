import {upperFirst} from 'es-toolkit';
import type {LucideIcon} from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Eye from 'lucide-react-native/icons/eye';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Pencil from 'lucide-react-native/icons/pencil';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {hasRight} from '../../../domain/access/rights';
import {getNoteRight, type NoteKind} from '../../../domain/notes/note';
import {useFormat} from '../../features/localisation/useFormat';
import {useAppNavigation} from '../../features/navigation/routes';
import type {DisplayedNote} from '../../features/notes/queuedNotes';
import {useMember} from '../../features/session/useSession';
import type {Tone} from '../../shared/theme/colors';
import {AppText} from '../../shared/ui/AppText';
import {Badge} from '../../shared/ui/Badge';
import {Button, IconButton} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {LabeledValue} from '../../shared/ui/LabeledValue';
import {Column, Row} from '../../shared/ui/Layout';
import {PendingBadge} from '../residents/PendingBadge';
import {useTypedText} from '../residents/useTypedText';

const KIND_APPEARANCES: Partial<Record<NoteKind, {tone: Tone; icon: LucideIcon}>> = {
  observation: {tone: 'blue', icon: Eye},
  care: {tone: 'teal', icon: HandHeart},
  clinical: {tone: 'violet', icon: Stethoscope},
};

type NoteCardProps = {note: DisplayedNote; isReadOnly: boolean};

export const NoteCard = ({note, isReadOnly}: NoteCardProps) => {
  const {t} = useTranslation(['notes', 'residents']);
  const {formatDayTime, addHomeTimeLabel, joinParts} = useFormat();
  const formatTypedText = useTypedText();
  const member = useMember();
  const navigation = useAppNavigation();
  const [isHistoryShown, setIsHistoryShown] = useState(false);
  const appearance = KIND_APPEARANCES[note.kind];
  const canEdit =
    !isReadOnly && note.authorId === member.id && hasRight(member.role, getNoteRight(note.kind));

  return (
    <Card role="article">
      <Row gap="none">
        <Row gap="small" isFilling isWrapping>
          {appearance && <Badge {...appearance} label={t(`kinds.${note.kind}`)} />}
          {note.isEscalated && <Badge label={t('alertTitle')} tone="red" icon={BellRing} />}
          {note.isPending && <PendingBadge />}
        </Row>
        {canEdit && (
          <IconButton
            label={t('edit.title')}
            icon={Pencil}
            color="blue"
            onPress={() =>
              navigation.navigate('EditNote', {residentId: note.residentId, noteId: note.id})
            }
          />
        )}
      </Row>
      <Column gap="tiny">
        <AppText>{formatTypedText(note.body)}</AppText>
        <AppText variant="caption">
          {joinParts(
            note.authorName,
            note.firstRecordedByName &&
              t('residents:firstRecordedBy', {name: note.firstRecordedByName}),
            addHomeTimeLabel(formatDayTime(note.createdAt)),
            note.editedAt && t('edited', {time: formatDayTime(note.editedAt)}),
          )}
        </AppText>
      </Column>
      {note.earlierVersions.length > 0 && (
        <Button
          label={t(isHistoryShown ? 'hideEarlier' : 'showEarlier')}
          variant="neutral"
          aria-expanded={isHistoryShown}
          onPress={() => setIsHistoryShown(!isHistoryShown)}
        />
      )}
      {isHistoryShown &&
        note.earlierVersions.map(({body, writtenAt}, index) => (
          <LabeledValue
            key={index}
            label={upperFirst(formatDayTime(writtenAt))}
            value={formatTypedText(body)}
          />
        ))}
    </Card>
  );
};
