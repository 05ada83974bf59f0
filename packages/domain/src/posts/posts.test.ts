import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { contactLinkOf } from '.';

describe("a post's contact", () => {
  it.each([
    ['https://example.org/jobs', 'BD', 'https://example.org/jobs'],
    ['www.example.org', 'BD', 'https://www.example.org'],
    ['hr@example.org', 'BD', 'mailto:hr@example.org'],
    ['০১৭১২-৩৪৫৬৭৮', 'BD', 'tel:+8801712345678'],
    ['০১৭১২-৩৪৫৬৭৮', null, 'tel:01712345678'],
    ['javascript:alert(1)', 'BD', null],
    ['Ask at the front desk', 'BD', null],
  ])('%s in %s opens as %s', (contact, country, link) => {
    expect(contactLinkOf(contact, country)).toBe(link);
  });

  it('never opens anything but a web page, an email or a call', () => {
    const start = fc.constantFrom('', 'javascript:', 'data:', 'tel:', 'mailto:', 'www.', 'https://');
    fc.assert(
      fc.property(start, fc.string(), (scheme, rest) => {
        expect(contactLinkOf(scheme + rest, 'BD') ?? 'tel:').toMatch(/^(https?:\/\/|mailto:|tel:)/i);
      }),
      { seed: 7 },
    );
  });
});
