import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../controls/IconButton';
import { OptionRow } from '../fields/OptionRow';
import { Stack } from '../layout/Stack';
import { Icon } from '../text/Icon';
import { Sheet } from './Sheet';
import { useModalDismissal } from './useModalDismissal';

/** The actions that are seldom needed, behind three dots. With no items it draws nothing. */
export function OverflowMenu({ items, label, icon = 'ellipsis-horizontal', plain }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { modalProps, dismissThen } = useModalDismissal();
  const shown = items.filter(Boolean);
  const title = label ?? t('action.moreActions');
  if (shown.length === 0) return null;

  function runItem(item) {
    setOpen(false);
    item.onPress();
  }

  return (
    <>
      <IconButton icon={icon} label={title} plain={plain} aria-haspopup="dialog" onPress={() => setOpen(true)} />
      <Sheet open={isOpen} title={title} onClose={() => setOpen(false)} {...modalProps}>
        <Stack gap={0}>
          {shown.map((item) => {
            const tone = item.disabledReason ? 'faint' : item.destructive ? 'red' : 'ink';
            return (
              <OptionRow
                key={item.label}
                title={item.label}
                note={item.disabledReason || item.note}
                tone={tone}
                leading={item.icon && <Icon name={item.icon} tone={tone} />}
                disabled={Boolean(item.disabledReason)}
                onPress={() => dismissThen(() => runItem(item))}
              />
            );
          })}
        </Stack>
      </Sheet>
    </>
  );
}
