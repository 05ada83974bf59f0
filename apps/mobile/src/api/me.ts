import type { OwnProfile, ProfileChanges } from '@community/domain/members';

import { api } from './client';

export const fetchMe = (): Promise<OwnProfile> => api.get('/me');

export const saveMe = (changes: ProfileChanges): Promise<OwnProfile> => api.patch('/me', changes);
