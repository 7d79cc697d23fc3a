import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {isBeingSent, type UnsentMessage} from '../../features/messages/messageQueue';
import {useMessaging} from '../../features/messages/MessagingProvider';
import {useAnnouncement} from '../../shared/hooks/useAnnouncement';
import {useIsOnline} from '../../shared/hooks/useIsOnline';
import {useReasonText} from '../../shared/hooks/useReasonText';
import {ActionButton} from '../../shared/ui/ActionButton';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {Icon} from '../../shared/ui/Icon';
import {Column, Row} from '../../shared/ui/Layout';
import {useToast} from '../../shared/ui/overlay/Toast';
import {AttachmentPreview} from './AttachmentPreview';
import {MessageBubble, MessageText, PHOTO_STYLE} from './MessageBubble';

type UnsentMessageItemProps = {message: UnsentMessage};

const FailureActions = ({message}: UnsentMessageItemProps) => {
  const {t} = useTranslation(['messages', 'common']);
  const {queue} = useMessaging();
  const {showError} = useToast();
  const getReasonText = useReasonText();
  const isOnline = useIsOnline();
  const reason = message.failureReason ?? 'network';
  useAnnouncement(t('notSent'));

  const handleRetry = () => {
    queue.retryMessage(message.clientId);
    if (!isOnline) {
      showError('network');
    }
  };

  return (
    <>
      <Row style={styles.alignedToEnd}>
        <AppText variant="caption">
          {reason === 'network' ? t('willRetry') : getReasonText(reason)}
        </AppText>
      </Row>
      <Row gap="small" isWrapping style={styles.alignedToEnd}>
        <ActionButton
          label={t('delete.label')}
          variant="danger"
          confirmation={{title: t('delete.title'), message: t('delete.message')}}
          action={() => queue.removeMessage(message)}
        />
        <Button label={t('common:retry')} variant="secondary" onPress={handleRetry} />
      </Row>
    </>
  );
};

export const UnsentMessageItem = ({message}: UnsentMessageItemProps) => {
  const {t} = useTranslation('messages');
  const isSending = isBeingSent(message, useIsOnline());
  const color = isSending ? 'muted' : 'red';
  const text = message.text.trim();

  return (
    <Column gap="tiny">
      <MessageBubble isOwn>
        {message.attachment && (
          <AttachmentPreview attachment={message.attachment} photoStyle={PHOTO_STYLE} />
        )}
        {text ? <MessageText text={text} /> : null}
        <Row gap="tiny" role="status" style={styles.alignedToEnd}>
          <Icon icon={isSending ? Clock : CircleAlert} color={color} size={16} />
          <AppText variant={isSending ? 'caption' : 'label'} color={color}>
            {t(isSending ? 'sending' : 'notSent')}
          </AppText>
        </Row>
      </MessageBubble>
      {!isSending && <FailureActions key={message.clientId} message={message} />}
    </Column>
  );
};

const styles = StyleSheet.create({alignedToEnd: {justifyContent: 'flex-end'}});
