// Results come band by band: by how well the text matches or, around a point, first those with a
// distance and then the rest of the city. Within a band they are ordered by distance and id.
import { circleOf, type Circle, type SharedFilters } from '@community/domain/search';
import { cityOf } from '#modules/finder';
import type { Context } from '#platform/context';
import type { Viewer } from '#platform/viewer';
import { coded, filterConditions, textConditions, wordsIn } from './conditions';
import { regionOf, regionsAround } from './regions';
import { FIELD } from './terms';
import { allOf, anyOf, NOBODY, term, type Condition } from './tsquery';
import { spellingsOf, wholeNameTerm } from './vocabulary';

export interface Band {
  wanted: Condition;
  /** What earlier bands took. */
  except: Condition;
  circle?: Circle;
}

const EVERYONE: Condition = `!${NOBODY}`;

/** A band keeps its number whatever the vocabulary holds, since a cursor refers to it. */
export async function bandsOf(ctx: Context, viewer: Viewer, filters: SharedFilters): Promise<Band[]> {
  const known = await spellingsOf(ctx, wordsIn(filters));
  const circle = circleOf(filters);
  const cityKey = cityOf(viewer, filters, circle);
  const inCity = cityKey ? [coded('city', cityKey)] : [];
  const asked = filterConditions(filters, known);
  const text = filters.q ? textConditions(filters.q, known) : null;
  const ranked = text && (circle ? [text.asTyped.slice(-1), text.withSlips.slice(-1)] : Object.values(text));
  // Classmates from Dhaka College come before those from Dhaka City College.
  const sameInstitute =
    filters.institute && !circle ? [term('', wholeNameTerm('institute', filters.institute))] : [];
  const ways: Condition[] = ranked?.flat() ?? [...sameInstitute, EVERYONE];
  return ways.flatMap((way, at) => {
    const better = ways.slice(0, at);
    const band = (...place: Condition[]): Band => ({
      wanted: better.includes(way) ? NOBODY : allOf([way, ...asked, ...place]),
      except: anyOf(better),
    });
    if (!circle) return [band(...inCity)];
    const near = band(anyOf(regionsAround(circle).map((region) => term(FIELD.region, region))));
    const unplaced = band(term(FIELD.region, regionOf(null)), inCity[0] ?? NOBODY);
    return [{ ...near, circle }, unplaced];
  });
}
