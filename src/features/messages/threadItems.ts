import {differenceBy} from 'es-toolkit';

import type {Message} from '../../../domain/messages/message';
import type {LocalDate} from '../../../domain/time/localDate';
import {getLocalDate} from '../../../domain/time/zone';
import type {UnsentMessage} from './messageQueue';

export type ThreadItem =
  | {type: 'day'; id: LocalDate}
  | {type: 'sent'; id: string; message: Message}
  | {type: 'unsent'; id: string; message: UnsentMessage};

/**
 * Adds the `committed` messages (newest first) that the listener has not delivered yet.
 * On a poor connection it lags behind a commit, and a message that vanished would be sent again.
 */
export const addCommittedMessages = (newestFirst: Message[], committed: Message[]): Message[] => {
  const [newest] = newestFirst;
  const undelivered = differenceBy(committed, newestFirst, ({id}) => id).filter(
    ({createdAt}) => !newest || createdAt > newest.createdAt,
  );
  return [...undelivered, ...newestFirst];
};

/** Lists a thread oldest first: a mark before each day's messages, and the unsent ones last. */
export const buildThreadItems = (
  newestFirst: Message[],
  unsent: UnsentMessage[],
  timezone: string,
): ThreadItem[] => {
  const items: ThreadItem[] = [];
  let previousDate: LocalDate | null = null;
  for (const message of [...newestFirst].reverse()) {
    const date = getLocalDate(message.createdAt, timezone);
    if (date !== previousDate) {
      items.push({type: 'day', id: date});
      previousDate = date;
    }
    items.push({type: 'sent', id: message.id, message});
  }

  // The listener can deliver a message before the queue learns that it has arrived.
  const sentIds = new Set(newestFirst.map(({id}) => id));
  for (const message of unsent.filter(({clientId}) => !sentIds.has(clientId))) {
    items.push({type: 'unsent', id: message.clientId, message});
  }
  return items;
};
