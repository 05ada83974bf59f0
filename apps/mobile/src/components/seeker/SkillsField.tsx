import { findSkills, SEEKER_LIMITS } from '@community/domain/seekers';
import type { ReactNode } from 'react';
import { TagsField } from '@/components/form/TagsField';

const suggest = { key: 'skills', find: findSkills };

/** Skills as chips: any text, with well-known ones suggested. */
export function SkillsField(props: {
  name: string;
  label: string;
  hint?: string;
  optional?: boolean;
  max?: number;
}): ReactNode {
  return <TagsField icon="sparkles-outline" max={SEEKER_LIMITS.skills} suggest={suggest} {...props} />;
}
