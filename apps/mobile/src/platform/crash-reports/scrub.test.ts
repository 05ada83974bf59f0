import type { ErrorEvent } from '@sentry/react-native';
import { routeTemplate, scrub } from './scrub';

const MARKER = 'Zahra-01812345678';
const personal: ErrorEvent = {
  type: undefined,
  message: MARKER,
  user: { username: MARKER },
  request: { url: `https://example.org/?q=${MARKER}` },
  breadcrumbs: [{ message: MARKER }],
  extra: { form: MARKER },
  contexts: { device: { name: MARKER } },
  tags: { name: MARKER },
};

it("keeps an error's type and stack, and nothing that could be a member's", () => {
  const frames = [{ filename: `app.js?q=${MARKER}`, lineno: 7, vars: { MARKER } }];
  const sent = scrub({
    ...personal,
    exception: { values: [{ type: 'TypeError', value: MARKER, stacktrace: { frames } }] },
  });
  expect(sent.exception?.values).toEqual([
    { type: 'TypeError', stacktrace: { frames: [{ filename: 'app.js', lineno: 7 }] } },
  ]);
  expect(JSON.stringify(sent)).not.toContain(MARKER);
});

it('describes a failed call by its route, status and request id alone', () => {
  const route = `POST ${routeTemplate('/requests/0b0e7f3a-1c2d-4e5f-8a9b-0c1d2e3f4a5b/respond')}`;
  const sent = scrub({ ...personal, tags: { ...personal.tags, route, status: 500, requestId: 'r1' } });
  expect(sent.tags).toEqual({ route: 'POST /requests/:id/respond', status: 500, requestId: 'r1' });
  expect(JSON.stringify(sent)).not.toContain(MARKER);
});
