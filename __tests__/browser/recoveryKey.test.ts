import { expectText, useSite } from '../support/site';

const site = useSite();

/** Its authenticator can neither keep a credential nor verify its user. */
async function openWithoutPasskeys() {
  const learner = await site.open({ permissions: ['clipboard-read', 'clipboard-write'] });
  const { cdp, authenticatorId } = learner;
  await cdp.send('WebAuthn.removeVirtualAuthenticator', { authenticatorId });
  await cdp.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: false,
      hasUserVerification: false,
    },
  });
  return learner;
}

test('a browser that cannot make a passkey signs up with a key, which opens the account elsewhere', async () => {
  const first = await openWithoutPasskeys();
  await first.page.goto('/');
  for (const label of ['Next', 'Next', 'Get started']) await first.press(label);
  await first.choose(/^Family/);
  await first.press('Continue');
  await first.choose(/^50 XP/);
  await first.press('Continue');
  await first.press('Create an account');
  await expectText(first.page.getByRole('main'), /This device cannot keep a passkey/);
  await first.press('Continue without a passkey');
  await first.press('Copy');
  await expectText(first.page.getByRole('main'), 'Copied.');
  const key = await first.page.evaluate(() => navigator.clipboard.readText());
  await first.press('I have saved it');
  await expectText(first.page, '0 of 50 XP today');

  const second = await site.open();
  const { page, cdp, authenticatorId } = second;
  await page.goto('/sign-in');
  await second.press('Use a recovery key');
  await page.getByRole('textbox', { name: 'Recovery key' }).fill(key.toLowerCase());
  await page.keyboard.press('Enter');
  await expectText(page, '0 of 50 XP today');
  await second.press('Add a passkey');
  await page.getByText('Sign in faster next time').waitFor({ state: 'detached' });
  const { credentials } = await cdp.send('WebAuthn.getCredentials', { authenticatorId });
  expect(credentials).toHaveLength(1);
  expect([...first.errors, ...second.errors]).toEqual([]);
});
