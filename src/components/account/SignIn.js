import { useState } from 'react';

import { useAccountActions } from '../../hooks/useAccount';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

/** `expiredAccount` is the account whose session has ended, or null. */
export function SignIn({ expiredAccount }) {
  const { signOut } = useAccountActions();
  const [email, setEmail] = useState(expiredAccount?.email ?? '');
  const [request, setRequest] = useState(null);

  if (request)
    return <CodeForm request={request} onResent={setRequest} onBack={() => setRequest(null)} />;
  return (
    <EmailForm
      email={email}
      isExpired={expiredAccount !== null}
      onChangeEmail={setEmail}
      onSent={setRequest}
      onSignOut={signOut.run}
    />
  );
}
