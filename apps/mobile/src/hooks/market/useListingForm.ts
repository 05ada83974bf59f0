import { type ListingDetail, listingForm } from '@community/domain/listings';
import type { OwnProfile } from '@community/domain/members';
import { amountText, currencyOf, minorUnitsOf } from '@community/domain/money';
import { router } from 'expo-router';
import type { z } from 'zod';
import { createListing, updateListing } from '@/api/listings';
import { type SavedForm, useSavedForm } from '@/hooks/form/useSavedForm';
import { useMe } from '@/hooks/session/useMe';
import { goBack } from '@/platform/go-back';

type Typed = Omit<z.input<typeof listingForm>, 'category'> & { category: ListingDetail['category'] | null };

function blank({ city, country, phoneVisible, contactPhone }: OwnProfile): Typed {
  return {
    title: '',
    category: null,
    kind: 'product',
    condition: null,
    price: '',
    currency: currencyOf(country),
    photoUrls: [],
    city,
    country,
    description: '',
    contact: (phoneVisible && contactPhone) || '',
  };
}

function filled(listing: ListingDetail): Typed {
  const { title, category, kind, condition, currency, photoUrls, city, country, description, contact } =
    listing;
  const price = amountText(listing.priceMinor, minorUnitsOf(currency));
  return {
    title,
    category,
    kind,
    condition,
    price,
    currency,
    photoUrls,
    city,
    country,
    description,
    contact,
  };
}

/** The form for a new listing, or for changes to this one. */
export function useListingForm(listing?: ListingDetail): SavedForm<typeof listingForm> {
  const me = useMe();
  return useSavedForm({
    schema: listingForm,
    defaults: listing ? filled(listing) : blank(me),
    draftKey: listing ? `listing:${listing.id}` : 'listing',
    save: (values, { idempotencyKey, changed }) =>
      listing ? updateListing(listing.id, changed) : createListing(values, idempotencyKey),
    invalidate: ['listings'],
    onSaved: ({ id }) => (listing ? goBack(`/listings/${id}`) : router.replace(`/listings/${id}`)),
  });
}
