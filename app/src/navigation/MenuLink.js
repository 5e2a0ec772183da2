import { Platform } from 'react-native';
import { Touchable } from '../components';
import { jumpTo } from './root';

/** A real link on the web, so that it can also be opened in a new browser tab. */
export function MenuLink({ entry, label, isCurrent, ...rest }) {
  function open(event) {
    if (event?.metaKey || event?.ctrlKey || event?.shiftKey) return;
    event?.preventDefault();
    jumpTo(entry.name);
  }

  const current = Platform.select({
    web: { href: entry.href, 'aria-current': isCurrent ? 'page' : undefined },
    default: { 'aria-selected': isCurrent },
  });
  return <Touchable role="link" label={label} onPress={open} {...current} {...rest} />;
}
