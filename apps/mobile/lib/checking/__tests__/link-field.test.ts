import { getStringAsync, hasStringAsync } from 'expo-clipboard';
import { perform, signedInPhone, wait } from '@/test/test-phone';
import { useLinkField } from '../use-link-field';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), hasStringAsync: jest.fn() }));

async function typed(text) {
  const { phone, server } = await signedInPhone();
  const field = phone.mount(useLinkField);
  await perform(() => field().setText(text));
  return { server, field };
}

test('a private address is refused on the phone, until the text changes', async () => {
  const { server, field } = await typed('192.168.1.10/router');
  await perform(field().submit);
  expect(field().error).toEqual({
    code: 'not_public',
    message: 'Only public links can be checked',
  });
  expect(server.sent('POST /checks')).toEqual([]);

  await perform(() => field().setText('example.com'));
  expect(field().error).toBeNull();
});

test('success leaves the field alone when it holds another link by then', async () => {
  const { server, field } = await typed('example.com/one');
  server.delay(1000);
  await perform(field().submit);
  await perform(() => field().setText('example.com/two'));
  await wait(1000);
  expect(field().text).toBe('example.com/two');
});

test('pasting fills the field, and spends no check', async () => {
  const { server, field } = await typed('');
  getStringAsync.mockResolvedValue(' https://example.com/a\n');
  await perform(field().pasteFromClipboard);
  expect([field().text, server.sent('POST /checks')]).toEqual(['https://example.com/a', []]);
});

test.each([
  ['clipboard_empty', async () => '', false],
  ['clipboard_empty', async () => ' \n', true],
  ['clipboard_denied', async () => '', true],
  ['clipboard_denied', () => Promise.reject(new Error('Not allowed')), true],
])('a paste that brings nothing keeps the text, and gives %s', async (code, read, hasText) => {
  const { field } = await typed('exam');
  getStringAsync.mockImplementation(read);
  hasStringAsync.mockResolvedValue(hasText);
  await perform(field().pasteFromClipboard);
  expect(field()).toMatchObject({ text: 'exam', error: { code } });
});
