/** The link path of a conversation, after the `laylak://` prefix. */
export const getThreadPath = (conversationId: string): string => `messages/${conversationId}`;
