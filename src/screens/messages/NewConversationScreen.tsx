import {xorBy} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {type Contact, openConversationCall} from '../../../domain/messages/calls';
import {getCareTeamConversationId} from '../../../domain/messages/conversation';
import {useCall} from '../../features/api/useCall';
import type {AppScreenProps} from '../../features/navigation/routes';
import {useHasRight, useMember} from '../../features/session/useSession';
import {useIsTablet} from '../../shared/hooks/useIsTablet';
import {useReasonText} from '../../shared/hooks/useReasonText';
import {spacing} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {Column} from '../../shared/ui/Layout';
import {ErrorNotice} from '../../shared/ui/Notice';
import {Screen} from '../../shared/ui/screen/Screen';
import {CareTeamShortcut} from '../../widgets/messages/CareTeamShortcut';
import {ContactList} from '../../widgets/messages/ContactList';
import {SubjectField} from '../../widgets/messages/SubjectField';

export const NewConversationScreen = ({navigation}: AppScreenProps<'NewConversation'>) => {
  const {t} = useTranslation('messages');
  const getReasonText = useReasonText();
  const member = useMember();
  const isInCareTeam = useHasRight('joinCareTeams') || member.role === 'family';
  const isTablet = useIsTablet();
  const opening = useCall(openConversationCall);
  const [residentId, setResidentId] = useState(member.residentIds[0] ?? null);
  const [recipients, setRecipients] = useState<Contact[]>([]);
  const memberIds = recipients.map(({id}) => id);

  const showThread = ({conversationId}: {conversationId: string}) =>
    isTablet
      ? navigation.popTo('Tabs', {screen: 'Messages', params: {conversationId}})
      : navigation.replace('Thread', {conversationId});

  const handleResidentChange = (newResidentId: string | null) => {
    setResidentId(newResidentId);
    setRecipients(recipients.filter(({role}) => role !== 'family'));
  };

  return (
    <Screen title={t('new.title')} width="form">
      <ContactList
        residentId={residentId}
        selectedIds={memberIds}
        onToggle={contact => setRecipients(xorBy(recipients, [contact], ({id}) => id))}
        header={
          <>
            <SubjectField residentId={residentId} onChange={handleResidentChange} />
            {residentId !== null && isInCareTeam && (
              <CareTeamShortcut
                onPress={() => showThread({conversationId: getCareTeamConversationId(residentId)})}
              />
            )}
          </>
        }
      />
      {recipients.length > 0 && (
        <Column gap="small" style={styles.footer}>
          {opening.error && <ErrorNotice message={getReasonText(opening.error)} />}
          <Button
            label={t('new.submit', {count: recipients.length})}
            isBusy={opening.isPending}
            onPress={() => opening.mutate({memberIds, residentId}, {onSuccess: showThread})}
          />
        </Column>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({footer: {paddingBottom: spacing.gutter}});
