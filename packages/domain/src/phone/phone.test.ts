import { expect, it } from 'vitest';
import { parsePhone } from '.';

it.each([
  ['abc', null],
  ['123', null],
  ['01412-345678', '+8801412345678'],
  ['০১৮১২৩৪৫৬৭৮', '+8801812345678'],
  ['\u202A+880 1812\u2011345678\u202C', '+8801812345678'],
  ['(+44) 20 7946 0000', '+442079460000'],
])('reads %s in Bangladesh as %s', (typed, stored) => expect(parsePhone(typed, 'BD')).toBe(stored));
