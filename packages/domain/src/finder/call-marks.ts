import { z } from 'zod';
import { bloodGroup } from '../blood';
import { memberSummary } from '../members';

/** In the order of the call list. */
export const CALL_MARKS = ['coming', 'noAnswer', 'rang', 'cannot'] as const;
export type CallMark = (typeof CALL_MARKS)[number];

export const MAX_CALL_MARKS = 300;
/** A mark belongs to one emergency, and would mislead in the next. */
export const CALL_MARK_DAYS = 14;

export const callMarkInput = z.object({ mark: z.enum(CALL_MARKS) });

/** A donor whom the searcher has marked. `id` is the donor's. */
export const markedDonor = memberSummary.extend({
  ...callMarkInput.shape,
  markedAt: z.string(),
  bloodGroup,
  hasPhone: z.boolean(),
});
export type MarkedDonor = z.output<typeof markedDonor>;

/** The whole list, newest first: every card looks its mark up here. */
export const callList = z.object({ items: z.array(markedDonor) });
export type CallList = z.output<typeof callList>;
