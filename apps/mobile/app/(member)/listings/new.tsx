import type { ReactNode } from 'react';
import { ListingForm } from '@/components/market/ListingForm';

export default function NewListing(): ReactNode {
  return <ListingForm />;
}
