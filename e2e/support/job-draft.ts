import { addDays, todayIn } from '@community/domain/core';
import type { JobInput } from '@community/domain/jobs';

export function jobDraft(changes: Partial<JobInput>): JobInput {
  return {
    title: 'Mobile developer',
    company: 'Meghna Soft',
    category: 'software',
    type: 'fullTime',
    minExperience: 2,
    description: 'Build our app with React Native and TypeScript.',
    applyContact: 'jobs@example.org',
    expiresAt: addDays(todayIn('Asia/Dhaka', new Date()), 30),
    ...changes,
  };
}
