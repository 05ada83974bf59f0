import { Linking } from 'react-native';
import { openLink } from './open-link';

jest.mock('./toast');

it('opens calls, mail and web pages, and nothing else', async () => {
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const safe = ['tel:+8801812345678', 'mailto:a@example.org', 'HTTPS://example.org'];
  const unsafe = ['javascript:alert(1)', ' javascript://https://x', 'data:text/html,x', 'intent://x', '//x'];
  for (const url of [...unsafe, ...safe]) await openLink(url);
  expect(open.mock.calls.flat()).toEqual(safe);
});
