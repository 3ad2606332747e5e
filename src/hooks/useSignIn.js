import { useEffect, useState } from 'react';

import { useAction } from './useAction';
import { useServices } from './useServices';

/**
 * Counts by the wall clock, which keeps running while the user is in the mail app. The absolute
 * difference keeps a clock that was set back from extending the countdown.
 */
function useCountdown(startMs, durationSec) {
  const [nowMs, setNowMs] = useState(() => Date.now());
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 250);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, Math.ceil(durationSec - Math.abs(nowMs - startMs) / 1000));
}

export function useRequestCode(onSent) {
  const { account } = useServices();
  return useAction(account.requestCode, {
    showsOwnError: true,
    onSuccess: (request) => onSent({ ...request, sentAtMs: Date.now() }),
  });
}

export function useVerifyCode({ email, sentAtMs, resendAfterSec }) {
  const { account } = useServices();
  return {
    verify: useAction((code) => account.signIn(email, code), { showsOwnError: true }),
    resendInSec: useCountdown(sentAtMs, resendAfterSec),
  };
}
