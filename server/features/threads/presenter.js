/** Names are read with the message, so that a deleted user's messages show no name of theirs. */
export const WITH_NAMES = ['user', 'company'].map((association) => ({ association, attributes: ['name'] }));

export const presentMessage = (message, documents) => ({
  ...message.details,
  id: message.id,
  threadId: message.threadId,
  position: message.position,
  author: message.author,
  userId: message.userId,
  authorName: message.user?.name ?? null,
  companyName: message.company?.name ?? null,
  body: message.body,
  documents,
  at: message.at,
});
