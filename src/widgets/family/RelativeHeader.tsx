import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {FamilySummary} from '../../../domain/family/familySummary';
import {useFormat} from '../../features/localisation/useFormat';
import {useHasMediaStore} from '../../features/media/useMediaUrl';
import {useOpenCareTeamThread} from '../../features/messages/useOpenCareTeamThread';
import {useNow} from '../../shared/hooks/useNow';
import {AppText} from '../../shared/ui/AppText';
import {DirectionalIcon, Icon} from '../../shared/ui/Icon';
import {Column, Row} from '../../shared/ui/Layout';
import {BrandPanel, BrandTitle} from '../../shared/ui/screen/BrandScreen';
import {Tappable} from '../../shared/ui/Tappable';
import {ResidentAvatar} from '../residents/ResidentAvatar';
import {useResidentText} from '../residents/useResidentText';

type RelativeHeaderProps = {relative: FamilySummary};

export const RelativeHeader = ({relative}: RelativeHeaderProps) => {
  const {t} = useTranslation('family');
  const {formatTime, joinParts} = useFormat();
  const {formatRoom} = useResidentText();
  const openCareTeamThread = useOpenCareTeamThread();
  const hasVoiceMessages = useHasMediaStore();
  const homeTime = t('timeAtHome', {time: formatTime(useNow())});

  return (
    <>
      <Row isWrapping>
        <ResidentAvatar resident={relative} size={72} />
        <View style={styles.title}>
          <BrandTitle
            title={relative.fullName}
            subtitle={joinParts(formatRoom(relative), homeTime)}
          />
        </View>
      </Row>
      <Tappable aria-label={t('message')} onPress={() => openCareTeamThread(relative.id)}>
        <BrandPanel>
          <Row>
            <Icon icon={hasVoiceMessages ? Mic : MessageCircle} color="onBrand" size={26} />
            <Column isFilling>
              <AppText variant="name" color="onBrand">
                {t('message')}
              </AppText>
            </Column>
            <DirectionalIcon icon={ChevronRight} color="onBrand" />
          </Row>
        </BrandPanel>
      </Tappable>
    </>
  );
};

const styles = StyleSheet.create({title: {flexGrow: 1, flexShrink: 1, flexBasis: 220}});
