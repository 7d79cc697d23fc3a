import {without} from 'es-toolkit';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Conversation} from '../../../domain/messages/conversation';
import {useMemberCardsById} from '../../features/api/messagesApi';
import {useResidentNames} from '../../features/api/residentsApi';
import {useFormat} from '../../features/localisation/useFormat';
import {useMember} from '../../features/session/useSession';
import {Avatar} from '../../shared/ui/Avatar';
import {IconDisc} from '../../shared/ui/Icon';
import {ResidentAvatar} from '../residents/ResidentAvatar';

const MAX_NAMES_IN_TITLE = 3;
const AVATAR_SIZE = 48;

type ConversationHeading = {title: string; subtitle: string; avatar: ReactNode};

/** A direct conversation keeps the other's name after they have left it. */
const listTitleMemberIds = (conversation: Conversation | null): string[] => {
  if (conversation?.kind === 'direct') {
    return conversation.participantIds;
  }
  return conversation?.kind === 'group' ? conversation.memberIds : [];
};

/** Names a conversation for the signed-in member. One that has not loaded gets a generic name. */
export const useConversationHeading = (conversation: Conversation | null): ConversationHeading => {
  const {t} = useTranslation(['messages', 'common']);
  const {joinList, joinParts} = useFormat();
  const member = useMember();
  const otherIds = without(listTitleMemberIds(conversation), member.id);
  const others = useMemberCardsById(otherIds.slice(0, MAX_NAMES_IN_TITLE)).data ?? [];
  const residentIds = conversation?.residentId ? [conversation.residentId] : [];
  const resident = useResidentNames(residentIds).data?.[0];
  const about = resident ? t('about', {name: resident.fullName}) : '';

  if (conversation?.kind === 'careTeam') {
    return resident && member.role !== 'family'
      ? {
          title: resident.fullName,
          subtitle: t('careTeamAndFamily'),
          avatar: <ResidentAvatar resident={resident} size={AVATAR_SIZE} />,
        }
      : {
          title: t('careTeam'),
          subtitle: about,
          avatar: <IconDisc icon={HeartHandshake} tone="violet" size={AVATAR_SIZE} />,
        };
  }

  const [firstOther] = others;
  if (!firstOther) {
    return {
      title: t('conversation'),
      subtitle: about,
      avatar: <IconDisc icon={MessageCircle} tone="muted" size={AVATAR_SIZE} />,
    };
  }
  if (conversation?.kind === 'direct') {
    return {
      title: firstOther.displayName,
      subtitle: joinParts(t(`common:roles.${firstOther.role}`), about),
      avatar: <Avatar name={firstOther.displayName} size={AVATAR_SIZE} />,
    };
  }

  const names = joinList(others.map(({displayName}) => displayName).sort());
  const unnamedCount = otherIds.length - others.length;
  const hasFamily = Boolean(conversation?.familyIds.length) && member.role !== 'family';
  return {
    title: unnamedCount > 0 ? t('namesAndMore', {names, unnamedCount}) : names,
    subtitle: joinParts(t(hasFamily ? 'groupWithFamily' : 'group'), about),
    avatar: <IconDisc icon={Users} tone="teal" size={AVATAR_SIZE} />,
  };
};
