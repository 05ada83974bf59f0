import { linkedNeedValues, newNeedValues } from './need-defaults';

const me = { city: 'Dhaka', country: 'BD', timeZone: 'Asia/Dhaka', contactPhone: '+8801712345678' };
const noon = new Date('2026-03-10T06:00:00Z');

test('a new request starts from the search that led to it', () => {
  const params = { bloodGroup: 'O-', city: 'Kolkata', country: 'IN', lat: '22.54', lng: '0' };
  expect(linkedNeedValues(params)).toEqual({
    bloodGroup: 'O-',
    city: 'Kolkata',
    country: 'IN',
    geo: { lat: 22.54, lng: 0 },
  });
  expect(linkedNeedValues({ city: 'Kolkata' })).toEqual({ city: 'Kolkata', geo: null });
  expect(linkedNeedValues({ lat: '1', lng: '2' })).toEqual({ city: '', geo: { lat: 1, lng: 2 } });
});

test('a broken link fills in nothing, and never guesses a group or half a point', () => {
  const params = { bloodGroup: 'Q', city: '', country: 'nowhere', lat: '22.54', lng: '999' };
  expect(linkedNeedValues(params)).toEqual({});
});

test('a request posted late at night does not expire at that midnight', () => {
  expect(newNeedValues(me, noon).neededBy).toBe('2026-03-10');
  expect(newNeedValues(me, new Date('2026-03-10T17:30:00Z')).neededBy).toBe('2026-03-11');
});
