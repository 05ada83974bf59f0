import { donorGroupsFor, parseBloodGroup } from '@community/domain/blood';
import type { SharedFilters } from '@community/domain/search';
import { codeOf } from '#modules/finder';
import { typedWords } from '#platform/text-search';
import { batchField, FIELD, MAX_STEM_LENGTH } from './terms';
import { allOf, anyOf, NOBODY, term, type Condition } from './tsquery';
import type { Spellings } from './vocabulary';

const YEAR = /^(19|20)\d\d$/;
const LIKELY_SLIPS = 3;

type Known = Map<string, Spellings>;
/** One way for a typed word to match in a field. */
type Matcher = (field: string, word: string) => Condition;

/** The ways to match a text, best first. Those that forgive a slip are always tried last. */
export interface Ways {
  asTyped: Condition[];
  withSlips: Condition[];
}

export const coded = (kind: string, value: string): Condition => term('', codeOf(kind, value));

/** The words whose spellings a search needs. */
export function wordsIn({ q, profession, workplace, institute }: SharedFilters): string[] {
  return [...new Set([q, profession, workplace, institute].flatMap((typed) => typedWords(typed ?? '')))];
}

function matchersFor(known: Known): Record<'whole' | 'start' | 'slip' | 'likelySlip', Matcher> {
  const oneOf = (field: string, words: string[] = []): Condition =>
    anyOf(words.map((word) => term(field, word)));
  return {
    whole: (field, word) =>
      known.get(word)?.completions?.includes(word) === false ? NOBODY : term(field, word),
    // For `:*` the index reads every match of the word, where it skips through a list of whole ones.
    start(field, word) {
      const completions = known.get(word)?.completions;
      return completions ? oneOf(field, completions) : `${term(field, word)}:*`;
    },
    slip: (field, word) => oneOf(field, known.get(word)?.corrections),
    likelySlip: (field, word) => oneOf(field, known.get(word)?.corrections.slice(0, LIKELY_SLIPS)),
  };
}

/** One condition for each filter in use, apart from the text and the place. */
export function filterConditions(filters: SharedFilters, known: Known): Condition[] {
  const { profession, institute, batchYear, workplace, bloodGroup, forPatient, city, country } = filters;
  const { start, whole } = matchersFor(known);
  const inOneEntry = (field: string, typed: string): Condition =>
    allOf(
      typedWords(typed).map((word) => (word.length > 1 ? start : whole)(field, word)),
      '<0>',
    );
  return [
    profession && inOneEntry(FIELD.profession, profession),
    workplace && inOneEntry(FIELD.workplace, workplace),
    institute
      ? inOneEntry(batchYear ? batchField(batchYear) : FIELD.institute, institute)
      : batchYear && term(batchField(batchYear), ''),
    bloodGroup && term(FIELD.blood, bloodGroup),
    forPatient && anyOf(donorGroupsFor(forPatient).map((group) => term(FIELD.blood, group))),
    !city && country && coded('country', country),
  ].filter((condition) => typeof condition === 'string');
}

export function textConditions(typed: string, known: Known): Ways {
  const group = parseBloodGroup(typed);
  if (group) return { asTyped: [term(FIELD.blood, group)], withSlips: [] };
  const { whole, start, slip, likelySlip } = matchersFor(known);
  const words = typedWords(typed);
  const year = words.find((word) => YEAR.test(word));
  // With a year in the text, an institute counts only if she left it in that year.
  const school = year ? batchField(year) : FIELD.institute;
  const isStem = (word: string): boolean => [...word].length <= MAX_STEM_LENGTH;
  const anywhere = (match: Matcher, word: string): Condition =>
    anyOf([match(FIELD.any, word), word === year ? term(school, '') : match(school, word)]);

  const inName = (word: string): Condition => whole(FIELD.name, word);
  const startsName = (word: string): Condition =>
    isStem(word) ? term(FIELD.nameStem, word) : start(FIELD.name, word);
  const startsAny = (word: string): Condition =>
    isStem(word) ? anyOf([startsName(word), anywhere(whole, word)]) : anywhere(start, word);
  const each = (match: (word: string) => Condition): Condition => allOf(words.map(match));
  const wholeName = (name: Condition): Condition => allOf([name, term(FIELD.nameLength, `${words.length}`)]);
  const slipInName = anyOf(
    words.map((slipped) => each((word) => (word === slipped ? slip(FIELD.name, word) : inName(word)))),
  );
  const unknown = words.filter((word) => startsAny(word) === NOBODY);
  // A word that nobody has must be the slip. Otherwise any may be, and the index is slow over many words.
  const forgiving =
    unknown.length > 0
      ? each((word) => (unknown.includes(word) ? anywhere(slip, word) : startsAny(word)))
      : each((word) => anyOf([anywhere(whole, word), anywhere(likelySlip, word)]));
  return {
    asTyped: [
      wholeName(each(inName)),
      each(inName),
      each((word) => anywhere(whole, word)),
      words.length > 1 ? wholeName(each(startsName)) : NOBODY,
      each(startsName),
      each(startsAny),
    ],
    withSlips: [wholeName(slipInName), forgiving],
  };
}
