import type { DeviceInput, InboxAlert } from '@community/domain/alerts';
import type { Page } from '@community/domain/core';

import { api } from './client';

interface UnseenCount {
  count: number;
}

export const fetchAlerts = (cursor?: string): Promise<Page<InboxAlert>> =>
  api.get('/me/alerts', { params: { cursor } });

export const fetchUnseenCount = (): Promise<UnseenCount> => api.get('/me/alerts/unseen');

export const markAlertsSeen = (ids: string[]): Promise<UnseenCount> => api.post('/me/alerts/seen', { ids });

export const registerDevice = (device: DeviceInput): Promise<void> => api.post('/devices', device);
