import { siteDetails } from '@community/domain/trust';
import type { Context } from '../context';
import type { Api } from './api';

/** Gives the app the operator's settings, so that one build suits any server. A DSN is public by design. */
export function serveSite(api: Api, { settings }: Context): void {
  const schema = { summary: "The operator's support contact and Sentry DSN", response: { 200: siteDetails } };
  api.get('/site', { config: { access: 'public' }, schema }, () => ({
    supportContact: settings.supportContact ?? null,
    sentryDsn: settings.sentryDsn ?? null,
  }));
}
