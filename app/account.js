import { AccountDetails } from '../src/components/account/AccountDetails';
import { SignIn } from '../src/components/account/SignIn';
import { NavigationHeader } from '../src/components/NavigationHeader';
import { QueryContent } from '../src/components/QueryContent';
import { Screen } from '../src/components/Screen';
import { useAccount } from '../src/hooks/useAccount';

export default function AccountScreen() {
  const query = useAccount();
  const account = query.data;

  if (account === undefined) {
    return (
      <Screen header={<NavigationHeader />}>
        <QueryContent query={query} skeleton={null} />
      </Screen>
    );
  }
  if (!account || account.isExpired) return <SignIn expiredAccount={account} />;
  return <AccountDetails account={account} />;
}
