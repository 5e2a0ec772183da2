import { useContext } from 'react';
import { ScreenContext } from '../layout/ScreenContext';
import { ConfirmHost } from './ConfirmHost';
import { Panel } from './Panel';

export function Sheet({ open = true, ...panel }) {
  const { isFocused } = useContext(ScreenContext);
  if (!open || !isFocused) return null;
  return <Panel {...panel} overlay={<ConfirmHost isInSheet />} />;
}
