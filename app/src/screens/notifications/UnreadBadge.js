import { Badge, numberText } from '../../components';
import { useUnreadCount } from '../../hooks/notifications';

export function UnreadBadge() {
  const count = useUnreadCount();
  return count > 0 && <Badge tone="navy" label={numberText(count)} />;
}
