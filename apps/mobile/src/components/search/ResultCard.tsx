import type { GeoPoint } from '@community/domain/core';
import type { ReactNode } from 'react';
import type { SearchResult } from '@/api/search';
import { EventCard } from '@/components/events/EventCard';
import { DonorCard } from '@/components/finder/DonorCard';
import { JobCard } from '@/components/jobs/JobCard';
import { ListingCard } from '@/components/market/ListingCard';
import { PersonCard } from './PersonCard';

export function ResultCard({ result, origin }: { result: SearchResult; origin: GeoPoint | null }): ReactNode {
  switch (result.type) {
    case 'people':
      return <PersonCard person={result} origin={origin} />;
    case 'donors':
      return <DonorCard donor={result} origin={origin} />;
    case 'products':
      return <ListingCard listing={result} />;
    case 'events':
      return <EventCard event={result} />;
    case 'jobs':
      return <JobCard job={result} />;
  }
}
