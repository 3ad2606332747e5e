import { useEffect, useState } from 'react';

import { useAction } from './useAction';
import { useServices } from './useServices';

/** Counts by the wall clock, which keeps running while the user is in the mail app. */
function useSecondsUntil(timeMs) {
  const [nowMs, setNowMs] = useState(() => Date.now());
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 250);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, Math.ceil((timeMs - nowMs) / 1000));
}

export function useRequestCode(onSent) {
  const { account } = useServices();
  return useAction(account.requestCode, {
    showsOwnError: true,
    onSuccess: ({ email, resendAfterSec }) =>
      onSent({ email, resendAtMs: Date.now() + resendAfterSec * 1000 }),
  });
}

export function useVerifyCode({ email, resendAtMs }) {
  const { account } = useServices();
  return {
    verify: useAction((code) => account.signIn(email, code), { showsOwnError: true }),
    resendInSec: useSecondsUntil(resendAtMs),
  };
}
