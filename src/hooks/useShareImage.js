import { useRef } from 'react';

import { useAction } from './useAction';
import { useServices } from './useServices';

/** `share.run` captures the view that holds `viewRef` and opens the system share sheet. */
export function useShareImage(title) {
  const { device } = useServices();
  const viewRef = useRef(null);
  const share = useAction(() => device.sharing.shareView(viewRef, { title }), {
    showsOwnError: true,
  });
  return { viewRef, share };
}
