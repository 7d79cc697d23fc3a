import type {Dependencies} from '../../functions/src/dependencies';
import {getOrigin} from './environment';

/** Stands in for Firebase Cloud Messaging, which has no emulator. */
export const inboxPushSender: Dependencies['pushSender'] = {
  sendEach: async messages => {
    await fetch(`${getOrigin('devServer')}/inbox/pushes`, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(messages),
    });
    return {
      responses: messages.map(() => ({success: true})),
      successCount: messages.length,
      failureCount: 0,
    };
  },
};
