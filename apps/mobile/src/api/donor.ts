import type { CalendarDate, Page } from '@community/domain/core';
import type {
  Donation,
  DonorChanges,
  DonorRegistration,
  ListedDonor,
  OwnDonor,
} from '@community/domain/donors';
import { api } from './client';
import { isRefusal } from './errors';

/** Null for a member who is not a donor. */
export const fetchMyDonor = (): Promise<OwnDonor | null> =>
  api.get<OwnDonor>('/me/donor').catch((error: unknown) => {
    if (isRefusal(error) && error.status === 404) return null;
    throw error;
  });

export const registerDonor = (values: DonorRegistration): Promise<OwnDonor> => api.put('/me/donor', values);
export const changeDonor = (changes: DonorChanges): Promise<OwnDonor> => api.patch('/me/donor', changes);
export const confirmDonor = (): Promise<OwnDonor> => api.post('/me/donor/confirm');
export const removeDonor = (): Promise<void> => api.delete('/me/donor');

export const fetchPreview = (): Promise<ListedDonor> => api.get('/me/donor/preview');
export const previewDraft = (draft: DonorChanges): Promise<ListedDonor> =>
  api.post('/me/donor/preview', draft);

export const listDonations = (cursor?: string): Promise<Page<Donation>> =>
  api.get('/me/donations', { params: { cursor } });
export const addDonation = (date: CalendarDate): Promise<Donation> => api.post('/me/donations', { date });
export const addDonationToday = (): Promise<Donation> => api.post('/me/donations/today');
export const correctDonation = (id: string, date: CalendarDate): Promise<Donation> =>
  api.patch(`/me/donations/${id}`, { date });
export const deleteDonation = (id: string): Promise<void> => api.delete(`/me/donations/${id}`);
