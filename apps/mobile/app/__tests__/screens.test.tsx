import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { AccessibilityInfo } from 'react-native';
import { createTestServices } from '@/test/test-services';
import { createApp } from '../create-app';

jest.mock('expo-image-picker');

const EMAIL = 'reader@forelook.example';
const LINK = 'https://journal.example/story';

const press = (control) => act(async () => fireEvent.press(control));
const tap = async (testID) => press(await screen.findByTestId(testID));
const type = async (testID, text) => fireEvent.changeText(await screen.findByTestId(testID), text);
const tapLabel = async (label) => press(await screen.findByLabelText(label));

async function askForCode(prepare) {
  await AsyncStorage.clear();
  const phone = createTestServices();
  prepare?.(phone.server.account(EMAIL), phone.server);
  const App = createApp(phone.services);
  render(<App />);
  await tapLabel('Skip');
  await type('sign-in-email', EMAIL);
  await tapLabel('Send code');
  return phone;
}

async function signIn(prepare) {
  const phone = await askForCode(prepare);
  await screen.findByTestId('sign-in-code');
  await type('sign-in-code', phone.server.codes.get(EMAIL));
  await screen.findByText(/of \d+ left/);
  return phone;
}

async function submitLink() {
  await type('home-link', LINK);
  await tap('home-check');
}

it('says so when the code could not be sent', async () => {
  await askForCode((_, server) => server.fail('mail_failed', { route: 'POST /auth/email' }));
  expect(await screen.findByText(/couldn't send the code/)).toBeOnTheScreen();
  expect(screen.getByTestId('sign-in-email')).toHaveDisplayValue(EMAIL);
});

it("follows a slow check through the server's stages", async () => {
  const { server } = await signIn();
  server.pages.set(LINK, { score: 82, readMs: 600, scoreMs: 3000 });
  await submitLink();
  await screen.findByText('Reading preview…');
  await screen.findByText('Scoring…');
  expect(screen.queryByTestId('checking-score')).toBeNull();
  expect(await screen.findByTestId('result-verdict')).toHaveTextContent('Worth it');
});

it.each([429, 500, 503])('offers Retry, not Upgrade, after a %i', async (status) => {
  const { server } = await signIn();
  server.fail(status, { route: 'POST /checks', times: 1 });
  await submitLink();
  await screen.findByTestId('checking-error');
  expect(screen.queryByTestId('upgrade')).toBeNull();
  await tapLabel('Retry');
  expect(await screen.findByTestId('result-score')).toBeOnTheScreen();
});

it('leads to Sign-in on a 401, with the address filled in', async () => {
  const { server } = await signIn();
  server.fail(401, { route: 'POST /checks' });
  await submitLink();
  expect(await screen.findByTestId('sign-in-email')).toHaveDisplayValue(EMAIL);
});

it("deletes a row by the screen reader's action", async () => {
  await signIn((account) => account.addCheck({ score: 50, title: 'A story' }));
  await tap('tab-history');
  fireEvent(await screen.findByTestId(/^history-row-/), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  expect(await screen.findByText('No checks yet — paste a link on Home.')).toBeOnTheScreen();
  await tapLabel('Undo');
  expect(await screen.findByTestId(/^history-row-/)).toHaveTextContent(/A story/);
});

it('explains a refused photo permission, with a way to Settings', async () => {
  const { services } = await signIn((account) => account.grantPlus());
  launchImageLibraryAsync.mockRejectedValue(new Error('User rejected permissions'));
  await tap('home-image');
  await tap('image-pick');
  await screen.findByText('Photo access is off');
  await tapLabel('Open Settings');
  await waitFor(() => expect(services.openSystemSettings).toHaveBeenCalledTimes(1));
});

it('speaks why a check failed', async () => {
  const { server } = await signIn();
  server.fail(503, { route: 'POST /checks' });
  await submitLink();
  const failure = await screen.findByTestId('checking-error');
  const [spoken] = AccessibilityInfo.announceForAccessibility.mock.lastCall;
  expect(failure).toHaveTextContent(spoken, { exact: false });
});

it('holds VoiceOver in a sheet, and asks aloud before its escape gesture drops a note', async () => {
  await signIn((account) => account.addCheck({ score: 50, decision: 'skipped' }));
  await tap(/^home-row-/);
  await tap('result-reflect');
  await type('reflection-note', 'Half a thought');
  const sheet = await screen.findByTestId('reflection');
  expect(sheet).toHaveProp('accessibilityViewIsModal', true);
  await act(async () => fireEvent(sheet, 'accessibilityEscape'));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Discard what you wrote?',
  );
});
