import type { RefreshTokenStore } from './refresh-token';

/** A browser has no secure store, so the server keeps the token in an HttpOnly cookie that scripts never see. */
export const refreshTokenStore: RefreshTokenStore = {
  fields: { cookie: 'true' },
  read: async () => ({}),
  save: async () => {},
  clear: async () => {},
};
