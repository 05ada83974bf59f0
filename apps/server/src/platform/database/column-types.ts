import pg from 'pg';

const { builtins } = pg.types;
const ARRAY_OF = { text: 1009, int8: 1016, date: 1182, timestamptz: 1185 };
const UTC_TIME = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)(?:\.(\d+))?\+00$/;

const standardParser = (oid: number): ((text: string) => unknown) => pg.types.getTypeParser(oid);
const parseDate = standardParser(builtins.TIMESTAMPTZ);
const parseList = standardParser(ARRAY_OF.text) as (text: string) => (string | null)[];

/** Rearranging the text of a UTC time is several times faster than going through a Date. */
function toIsoTime(text: string): string {
  const parts = UTC_TIME.exec(text);
  if (parts) return `${parts[1]}T${parts[2]}.${(parts[3] ?? '').padEnd(3, '0').slice(0, 3)}Z`;
  const time = parseDate(text);
  return time instanceof Date ? time.toISOString() : text;
}

function listOf(parse: (text: string) => unknown): (text: string) => unknown[] {
  return (text) => parseList(text).map((item) => (item === null ? null : parse(item)));
}

/** Dates stay `YYYY-MM-DD`, times become ISO strings, and counts become numbers. */
export const columnTypes = new pg.TypeOverrides();
columnTypes.setTypeParser(builtins.DATE, String);
columnTypes.setTypeParser(builtins.TIMESTAMPTZ, toIsoTime);
columnTypes.setTypeParser(builtins.INT8, Number);
columnTypes.setTypeParser(ARRAY_OF.date, parseList);
columnTypes.setTypeParser(ARRAY_OF.timestamptz, listOf(toIsoTime));
columnTypes.setTypeParser(ARRAY_OF.int8, listOf(Number));
