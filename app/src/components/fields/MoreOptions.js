import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../layout/Stack';
import { Icon } from '../text/Icon';
import { OptionRow } from './OptionRow';

/** Folds away what the simple case does not need. It unfolds when `open` turns true, as for an error inside it. */
export function MoreOptions({ label, summary, open = false, children }) {
  const { t } = useTranslation();
  const [state, setState] = useState({ isOpen: Boolean(open), wasAsked: Boolean(open) });
  if (Boolean(open) !== state.wasAsked) setState({ isOpen: state.isOpen || Boolean(open), wasAsked: Boolean(open) });

  return (
    <Stack gap={4}>
      <OptionRow
        title={label ?? t('field.moreOptions')}
        note={!state.isOpen && summary}
        tone="navy"
        aria-expanded={state.isOpen}
        trailing={<Icon name={state.isOpen ? 'chevron-up' : 'chevron-down'} size={16} tone="navy" />}
        onPress={() => setState({ ...state, isOpen: !state.isOpen })}
      />
      {state.isOpen && <Stack>{children}</Stack>}
    </Stack>
  );
}
