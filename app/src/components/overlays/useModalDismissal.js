import { useState } from 'react';
import { Platform } from 'react-native';

/**
 * `dismissThen(callback)` hides the Modal or Sheet that has `modalProps`, and then calls `callback`, which must
 * unmount it. While a modal is being dismissed, iOS ignores requests to present or dismiss another view controller.
 */
export function useModalDismissal() {
  const [pending, setPending] = useState(null);

  function handleDismiss() {
    setPending(null);
    pending?.callback();
  }

  return {
    modalProps: { visible: !pending, onDismiss: handleDismiss },
    dismissThen: (callback) => (Platform.OS === 'ios' ? setPending({ callback }) : callback()),
  };
}
