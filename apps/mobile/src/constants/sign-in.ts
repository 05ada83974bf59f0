/** This app's OAuth client id. It is public: PKCE stands in for a secret. */
export const CLIENT_ID = 'app';

/** The storage key under which the device remembers whose sign-in it holds. */
export const MEMBER_KEY = 'session:member';
