import type { SiteDetails } from '@community/domain/trust';
import { send } from './http';

/** The operator's public settings. It needs no sign-in. */
export const fetchSite = (): Promise<SiteDetails> => send({ url: '/site' });
