import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { applyLinkOf, jobWords } from '.';

describe('an apply contact', () => {
  it.each([
    ['https://example.org/jobs', 'https://example.org/jobs'],
    ['www.example.org', 'https://www.example.org'],
    ['hr@example.org', 'mailto:hr@example.org'],
    ['০১৭১২-৩৪৫৬৭৮', 'tel:01712345678'],
    ['javascript:alert(1)', null],
    ['Ask at the front desk', null],
  ])('%s opens as %s', (contact, link) => {
    expect(applyLinkOf(contact)).toBe(link);
  });

  it('never opens anything but a web page, an email or a call', () => {
    const start = fc.constantFrom('', 'javascript:', 'data:', 'tel:', 'mailto:', 'www.', 'https://');
    fc.assert(
      fc.property(start, fc.string(), (scheme, rest) => {
        expect(applyLinkOf(scheme + rest) ?? 'tel:').toMatch(/^(https?:\/\/|mailto:|tel:)/i);
      }),
    );
  });
});

describe("a job's words", () => {
  it('hold the usual name of each skill, and keep C++ apart from C', () => {
    const words = jobWords('JS, Postgres and C++');
    expect(words).toEqual(expect.arrayContaining(['javascript', 'postgresql', 'c++']));
    expect(words).not.toContain('c');
  });
});
