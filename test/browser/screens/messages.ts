import {expect} from '@playwright/test';

import {getCareTeamConversationId} from '../../../domain/messages/conversation';
import {clickButton} from '../support/device';

const getCareTeamPath = resident => home =>
  `/messages/${getCareTeamConversationId(home.residentIds[resident])}`;

const startRecording = async (page, t) => {
  await clickButton(page, t('messages:voice.record'));
  await expect(page.getByRole('timer')).toContainText(/0:(?!00)/);
};

export const MESSAGE_SCREENS = [
  {
    name: 'messages',
    roles: ['nurse', 'family', 'admin', 'doctor', 'care', 'general'],
    path: '/messages',
  },
  {
    name: 'messagesSelected',
    roles: ['nurse'],
    path: home => `/messages?conversationId=${getCareTeamConversationId(home.residentIds.fatima)}`,
  },
  {name: 'thread', roles: ['family', 'nurse'], path: getCareTeamPath('fatima')},
  {
    name: 'threadMembers',
    roles: ['family'],
    path: getCareTeamPath('fatima'),
    prepare: (page, t) => clickButton(page, t('messages:members.title')),
  },
  {
    name: 'voiceDraft',
    roles: ['nurse'],
    path: getCareTeamPath('odette'),
    prepare: async (page, t) => {
      await startRecording(page, t);
      await clickButton(page, t('messages:voice.stop'));
    },
  },
  {name: 'newConversation', roles: ['nurse', 'family', 'general'], path: '/new-conversation'},
];
