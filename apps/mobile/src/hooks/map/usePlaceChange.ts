import { fold, type GeoPoint } from '@community/domain/core';
import { useState } from 'react';

interface PlaceChange {
  /** The city or country is no longer the one for which the point was chosen. */
  changed: boolean;
  /** The point is right for the present city too. */
  keep(): void;
}

/** Notices a point left behind by a change of city. A point chosen before any city belongs to whichever is typed. */
export function usePlaceChange(point: GeoPoint | null, country: string | null, city: string): PlaceChange {
  const now = { point: point && `${point.lat},${point.lng}`, country, city: fold(city) };
  const [chosen, setChosen] = useState(now);
  if (chosen.point !== now.point) setChosen(now);
  const moved = chosen.city !== now.city || chosen.country !== now.country;
  return { changed: !!point && !!chosen.city && moved, keep: () => setChosen(now) };
}
