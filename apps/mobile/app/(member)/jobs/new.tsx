import type { ReactNode } from 'react';
import { JobForm } from '@/components/jobs/JobForm';

export default function NewJobScreen(): ReactNode {
  return <JobForm />;
}
