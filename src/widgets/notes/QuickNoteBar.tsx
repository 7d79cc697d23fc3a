import type {LucideIcon} from 'lucide-react-native';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Moon from 'lucide-react-native/icons/moon';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Utensils from 'lucide-react-native/icons/utensils';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {PHRASE_TOPICS, type PhraseTopic} from '../../../domain/notes/phrases';
import type {Resident} from '../../../domain/residents/resident';
import {useAppNavigation} from '../../features/navigation/routes';
import {spacing} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {CaptionedGroup, Card} from '../../shared/ui/Card';
import {IconDisc} from '../../shared/ui/Icon';
import {Row} from '../../shared/ui/Layout';
import {Tappable} from '../../shared/ui/Tappable';

const TOPIC_ICONS: Record<PhraseTopic, LucideIcon> = {
  meals: Utensils,
  drinks: CupSoda,
  mood: CloudSun,
  washing: ShowerHead,
  sleep: Moon,
};

type QuickNoteBarProps = {resident: Resident};

/** The first of a routine care note's three taps: topic, phrase, save. */
export const QuickNoteBar = ({resident}: QuickNoteBarProps) => {
  const {t} = useTranslation('notes');
  const navigation = useAppNavigation();

  return (
    <CaptionedGroup caption={t('quickNote')}>
      <Card>
        <Row gap="small" isWrapping>
          {PHRASE_TOPICS.map(topic => (
            <Tappable
              key={topic}
              style={styles.topic}
              onPress={() => navigation.navigate('AddNote', {residentId: resident.id, topic})}
            >
              <IconDisc icon={TOPIC_ICONS[topic]} tone="teal" />
              <AppText variant="label" isCentered>
                {t(`topics.${topic}`)}
              </AppText>
            </Tappable>
          ))}
        </Row>
      </Card>
    </CaptionedGroup>
  );
};

const styles = StyleSheet.create({topic: {flexGrow: 1, alignItems: 'center', gap: spacing.tiny}});
