import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAction } from './useAction';
import { openFromRoot } from './useCloseScreen';
import { useServices } from './useServices';

/** `data` is null when signed out. */
export function useAccount() {
  const { account } = useServices();
  return useQuery({ queryKey: ['account'], queryFn: account.getAccount });
}

export function useAccountActions() {
  const { account } = useServices();
  return {
    signOut: useAction(account.signOut),
    deleteAccount: useAction(account.deleteAccount, { showsOwnError: true }),
  };
}

function getBackupStatus(account, summary, { isRunning, error }) {
  if (account.isExpired) return 'expired';
  if (summary?.needsConsent) return 'needsConsent';
  if (isRunning || !summary) return 'running';
  if (error) return 'failed';
  if (summary.rejectedCount > 0) return 'rejected';
  return summary.pendingCount > 0 || !summary.finishedAt ? 'running' : 'done';
}

export function useBackup(account) {
  const { backup } = useServices();
  const state = useStore(backup.store);
  const { data: summary } = useQuery({
    queryKey: ['backup', account.accountId],
    queryFn: () => backup.getSummary(account.accountId),
    gcTime: 0,
  });
  return {
    status: getBackupStatus(account, summary, state),
    summary,
    error: state.error,
    retryNow: useAction(backup.retryNow).run,
    giveConsent: useAction(() => backup.giveConsent(account.accountId)).run,
  };
}

export function useDeleteAllData() {
  const { dataDeletion } = useServices();
  return useAction(dataDeletion.deleteAllData, {
    showsOwnError: true,
    onSuccess: () => openFromRoot('/'),
  });
}
