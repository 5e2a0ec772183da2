import { useContext } from 'react';
import { ScreenContext } from '../layout/ScreenContext';
import { ConfirmHost } from './ConfirmHost';
import { Panel } from './Panel';

export function Sheet({ open = true, children, ...panel }) {
  const { isFocused } = useContext(ScreenContext);
  if (!open || !isFocused) return null;
  return (
    <Panel {...panel}>
      {children}
      <ConfirmHost />
    </Panel>
  );
}
