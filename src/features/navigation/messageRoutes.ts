export type MessageRoutes = {
  Thread: {conversationId: string};
  NewConversation: undefined;
};
