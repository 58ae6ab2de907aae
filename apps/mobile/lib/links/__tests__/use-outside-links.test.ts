import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { perform, signedInPhone } from '@/test/test-phone';
import { useOutsideLinks } from '../use-outside-links';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));
jest.mock('expo-web-browser');

test('the terms and the privacy page are on our own server', async () => {
  const { phone } = await signedInPhone();
  const { openTerms, openPrivacy } = phone.read(useOutsideLinks);
  await perform(openTerms);
  await perform(openPrivacy);
  const { baseUrl } = phone.services.api;
  expect(openBrowserAsync.mock.calls).toEqual([[`${baseUrl}/terms`], [`${baseUrl}/privacy`]]);
});

test('a subscription is managed at the store that sold it', async () => {
  const { phone } = await signedInPhone((account) => account.grantPlus({ store: 'google' }));
  await perform(phone.read(useOutsideLinks).manageSubscription);
  expect(openURL).toHaveBeenCalledWith(expect.stringContaining('https://play.google.com/'));
});
