import type { GeoPoint } from '@community/domain/core';
import type { ReactNode } from 'react';
import type { SearchResult } from '@/api/search';
import { DonorCard } from '@/components/finder/DonorCard';
import { JobCard } from '@/components/jobs/JobCard';
import { PersonCard } from './PersonCard';

export function ResultCard({ result, origin }: { result: SearchResult; origin: GeoPoint | null }): ReactNode {
  switch (result.type) {
    case 'people':
      return <PersonCard person={result} origin={origin} />;
    case 'donors':
      return <DonorCard donor={result} origin={origin} />;
    case 'jobs':
      return <JobCard job={result} />;
  }
}
