import type {Role} from '../access/rights';
import {MAX_BODY_LENGTH} from '../calls/fields';
import {type Collection, defineCollection, type FacilityDocument} from '../store/collection';

export const MAX_MESSAGE_LENGTH = MAX_BODY_LENGTH;

/** Counts UTF-16 code units, as `size()` does in firestore.rules. Positive if `text` is too long. */
export const getExcessLength = (text: string): number => text.trim().length - MAX_MESSAGE_LENGTH;

export type MessageKind = 'text' | 'photo' | 'voice';

/** The fields that `kind` does not use are null. */
export type MessageContent = {
  kind: MessageKind;
  text: string | null;
  photoKey: string | null;
  voiceKey: string | null;
  durationMs: number | null;
};

/** Written once by its sender, and never changed. */
export type Message = FacilityDocument &
  MessageContent & {
    /** Also the document id, so that a retry cannot create a second message. */
    clientId: string;
    conversationId: string;
    senderId: string;
    senderName: string;
    senderRole: Role;
    /** The server's time of arrival. */
    createdAt: Date;
  };

export const getMessageCollection = (conversationId: string): Collection<Message> =>
  defineCollection<Message>(`conversations/${conversationId}/messages`);
