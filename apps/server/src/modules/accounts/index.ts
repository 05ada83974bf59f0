import type { Feature } from '#platform/feature';
import { describeAccount } from './accounts';
import { routes } from './routes';
import { endSignIns, sweepExpired } from './sign-ins';
import { migrations } from './tables';

export { closeAccount, createAccount, findAccount } from './accounts';
export { createAuthenticator } from './authenticator';
export { issueResetLink } from './recovery';
export { openSignIn } from './sign-ins';

export const accountsFeature: Feature = {
  migrations,
  routes,
  sweep: sweepExpired,
  onMemberWithdrawn: (tx, memberId) => endSignIns(tx, memberId),
  exportMember: async (ctx, memberId) => ({ account: await describeAccount(ctx, memberId) }),
};
