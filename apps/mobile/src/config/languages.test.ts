import bn from '@/locales/bn';
import en from '@/locales/en';
import { dateText, dateTimeText, distanceText, numberText, relativeText, timeText } from './format';
import { i18n, useLanguage } from './i18n';
import { LANGUAGES } from './languages';
import { ruleText } from './rule-text';

/** Every key, with the names that its message fills in. A singular may spell out its count. */
function outline(words: object, path = ''): string[] {
  return Object.entries(words).flatMap(([key, value]) => {
    if (typeof value !== 'string') return outline(value, `${path}${key}.`);
    const names = new Set(value.match(/(?<=\{\{)\w+/g));
    if (/_(one|zero)$/.test(key)) names.delete('count');
    return `${path}${key}(${[...names].sort()})`;
  });
}

it('has the same keys and placeholders in English and Bengali', () => {
  expect(outline(bn).sort()).toEqual(outline(en).sort());
});

it('writes dates to their own precision, and times in the zone asked for', () => {
  expect(['2026-04-01', '2011-03', '2006'].map(dateText)).toEqual(['1 Apr 2026', 'Mar 2011', '2006']);
  expect(dateTimeText('2027-03-28T16:00:00Z', 'Europe/Berlin')).toMatch(/28 Mar 2027, 6:00\spm/);
  expect(dateTimeText('2027-03-28T16:00:00Z', 'Asia/Dhaka')).toMatch(/10:00\spm/);
});

it('claims no distance finer than the grid', () => {
  expect([0, 4.2].map(distanceText)).toEqual(['within about 2 km', 'about 4 km']);
});

it("uses Bengali digits for numbers, and leaves members' text alone", async () => {
  jest.spyOn(LANGUAGES.bn, 'load').mockResolvedValue(bn);
  await useLanguage.getState().setLanguage('bn');
  expect(numberText(150_000)).toBe('১,৫০,০০০');
  expect(dateText('2026-04-01')).toMatch(/^১ .+ ২০২৬$/);
  expect(relativeText(new Date(Date.now() - 300_000).toISOString())).toBe('৫ মিনিট আগে');
  expect(['00:05', '12:00', '18:30'].map(timeText).join()).toMatch(/^রাত\s১২:০৫,দুপুর\s১২:০০,সন্ধ্যা\s৬:৩০$/);
  expect(dateTimeText('2027-03-28T16:00:00Z', 'Asia/Dhaka')).not.toMatch(/[a-z\d]/i);
  expect(ruleText('common.tooLow', { limit: 1950 })).toContain('১৯৫০');
  expect(i18n.t('removeItem', { name: 'S3 {{x}} $t(back)' })).toBe('S3 {{x}} $t(back) সরান');
});
