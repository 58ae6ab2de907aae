import { configuredApiUrl } from '../api-url';

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

test('takes an https address, without its outer spaces and last slash', () => {
  process.env.EXPO_PUBLIC_API_URL = ' https://forelook.test/api/ ';
  expect(configuredApiUrl()).toBe('https://forelook.test/api');
});

test.each(['http://forelook.test', 'forelook.test', ''])('refuses "%s"', (url) => {
  process.env.EXPO_PUBLIC_API_URL = url;
  expect(configuredApiUrl).toThrow('EXPO_PUBLIC_API_URL');
});
