import type { AccountSummary, PasswordChange, RecoveryCodes } from '@community/domain/accounts';
import type { DeletionReceipt } from '@community/domain/trust';
import { api } from './client';

export const fetchAccount = (): Promise<AccountSummary> => api.get('/me/account');
export const changePassword = (change: PasswordChange): Promise<void> => api.post('/me/password', change);
export const createRecoveryCodes = (password: string): Promise<RecoveryCodes> =>
  api.post('/me/recovery-codes', { password });
export const fetchMyData = (): Promise<object> => api.get('/me/export');
export const requestDeletion = (): Promise<DeletionReceipt> => api.post('/me/deletion');
