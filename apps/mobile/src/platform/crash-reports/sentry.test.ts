import type * as Sdk from '@sentry/react-native';
import type * as Wrapper from './sentry';

// Loading the SDK starts a timer that never stops.
jest.useFakeTimers({ advanceTimers: true });
const Sentry: typeof Sdk = require('@sentry/react-native');
const { openSentry }: typeof Wrapper = require('./sentry');
afterAll(() => jest.useRealTimers());

it("installs only Sentry's error handlers on a phone, and filters all that it sends", async () => {
  const bodies: string[] = [];
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (_url, options) => {
    bodies.push(String(options?.body));
    return new Response('{}');
  });
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);

  const reporter = openSentry('http://key@127.0.0.1/1');
  reporter.error(new RangeError('No room for Zahra'));
  reporter.failedCall({
    method: 'GET',
    path: '/users/17',
    status: 503,
    code: 'unavailable',
    requestId: 'r1',
  });
  await Sentry.flush();

  expect(
    Sentry.getClient()
      ?.getOptions()
      .integrations.map(({ name }) => name),
  ).toEqual(['ReactNativeErrorHandlers']);
  expect(bodies.join()).toContain('RangeError');
  expect(bodies.join()).toContain('GET /users/:id failed with 503');
  expect(bodies.join()).not.toContain('Zahra');
  await Sentry.close();
});
