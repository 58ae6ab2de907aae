import { addEventListener } from 'expo-linking';
import { thumbnails } from '@/lib/device/files';
import { tokenStore } from '@/lib/device/token-store';
import { createStandIns } from '..';

jest.mock('@/modules/store-billing', () => {
  throw new Error('Expo Go has no billing module.');
});
jest.mock('expo-linking', () => ({
  createURL: () => 'exp://127.0.0.1:8081',
  getLinkingURL: () => 'exp://127.0.0.1:8081/--/?share=example.com',
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(),
}));

test("on a phone, the stand-ins use the phone's own keychain and files", () => {
  expect(createStandIns('http://127.0.0.1:3000')).toMatchObject({ tokenStore, thumbnails });
});

test("on a phone, shares and links come by the app's address, each once", () => {
  const { incomingShares } = createStandIns('http://127.0.0.1:3000');
  const listener = jest.fn();
  incomingShares(listener)();
  const [, onUrl] = addEventListener.mock.lastCall;
  onUrl({ url: 'exp://127.0.0.1:8081/--/?link=example.org' });
  incomingShares(listener);

  expect(listener.mock.calls.flat()).toEqual([
    { kind: 'share', text: 'example.com' },
    { kind: 'link', text: 'example.org' },
  ]);
});
