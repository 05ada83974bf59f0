import type { Page } from '@community/domain/core';
import type { MemberSummary } from '@community/domain/members';
import type { ModerationEntry, Report, ReportInput, ReviewCase, Verdict } from '@community/domain/trust';
import { api } from './client';

export const sendReport = (input: ReportInput): Promise<Report> => api.post('/reports', input);

export const listBlocked = (cursor?: string): Promise<Page<MemberSummary>> =>
  api.get('/me/blocks', { params: { cursor } });
export const blockMember = (userId: string): Promise<void> => api.put(`/me/blocks/${userId}`);
export const unblockMember = (userId: string): Promise<void> => api.delete(`/me/blocks/${userId}`);

export const listCases = (cursor?: string): Promise<Page<ReviewCase>> =>
  api.get('/moderation/cases', { params: { cursor } });
export const decideCase = (id: string, verdict: Verdict): Promise<void> =>
  api.post(`/moderation/cases/${id}/verdict`, { verdict });
export const listModerationLog = (cursor?: string): Promise<Page<ModerationEntry>> =>
  api.get('/moderation/log', { params: { cursor } });
