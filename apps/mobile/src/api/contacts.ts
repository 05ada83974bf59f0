import type { Page } from '@community/domain/core';
import type { ContactView, RevealedContact } from '@community/domain/donors';
import { api } from './client';

export const revealContact = (memberId: string): Promise<RevealedContact> =>
  api.post(`/users/${memberId}/contact`);

export const listContactViews = (cursor?: string): Promise<Page<ContactView>> =>
  api.get('/me/contact-views', { params: { cursor } });
