import { fold } from '@community/domain/core';
import type { Tie } from '@community/domain/finder';
import { readEntries } from '#modules/members';
import type { Context } from '#platform/context';
import type { Viewer } from '#platform/viewer';
import { codeOf, type Background } from './terms';

const MAX_SHOWN = 3;

export interface CodedTie {
  code: string;
  tie: Tie;
}

/** What a member could share with another, the closest tie first. */
export function tiesOf({ education, work }: Background): CodedTie[] {
  const coded = (kind: Tie['kind'], name: string, year = 0): CodedTie => ({
    code: codeOf(kind, `${year} ${fold(name)}`),
    tie: { kind, name },
  });
  return [
    ...education.flatMap(({ institute, batchYear }) =>
      batchYear ? [coded('batch', institute, batchYear)] : [],
    ),
    ...work.map(({ company }) => coded('workplace', company)),
    ...education.map(({ institute }) => coded('institute', institute)),
  ];
}

/** Sign-in keeps a `Viewer` until her member changes, so these are dropped at the same moment. */
const tiesByViewer = new WeakMap<Viewer, CodedTie[]>();

export async function readOwnTies(ctx: Context, viewer: Viewer): Promise<CodedTie[]> {
  const ties = tiesByViewer.get(viewer) ?? tiesOf(await readEntries(ctx, viewer.id));
  tiesByViewer.set(viewer, ties);
  return ties;
}

/** The searcher's ties that are among a donor's codes. Of those with one name, only the closest is kept. */
export function sharedTies(own: CodedTie[], codes: string): Tie[] {
  const shared: Tie[] = [];
  for (const { code, tie } of own) {
    if (shared.length === MAX_SHOWN) break;
    if (codes.includes(code) && !shared.some(({ name }) => name === tie.name)) shared.push(tie);
  }
  return shared;
}
