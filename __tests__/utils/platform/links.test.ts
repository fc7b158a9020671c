import { Linking } from 'react-native';

import { openLink } from '../../../src/utils/platform/links';

test('only web addresses open', async () => {
  const web = ['https://example.org/a?b=1', 'HTTP://example.org'];
  const others = ['javascript:alert(1)//https://a', 'tel:1', 'file:///a', '//a', 'https://', ''];
  for (const url of [...web, ...others]) expect(await openLink(url)).toBe(web.includes(url));
  expect(Linking.openURL.mock.calls.flat()).toEqual(web);
});

test('an address that the system cannot open is reported', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No browser.'));
  expect(await openLink('https://example.org')).toBe(false);
});
