export const presentNotification = ({ id, kind, title, body, linkedType, linkedId, readAt, createdAt }) => ({
  id,
  kind,
  title,
  body,
  linkedType,
  linkedId,
  readAt,
  createdAt,
});
