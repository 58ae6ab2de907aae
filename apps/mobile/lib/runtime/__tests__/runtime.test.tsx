import NetInfo from '@react-native-community/netinfo';
import { renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useAccount } from '@/lib/auth/use-account';
import { useSession } from '@/lib/auth/use-session';
import { useOnline } from '@/lib/network/use-online';
import { EMAIL, perform, signedInPhone, wait } from '@/test/test-phone';
import { createTestServices } from '@/test/test-services';
import { RuntimeProvider } from '../context';
import { createRuntime } from '../create-runtime';
import { useAppEvents } from '../use-app-events';

async function withUnheardShare() {
  const { phone } = await signedInPhone();
  await phone.stop();
  phone.share('https://example.com/tides');
  await phone.start({ listening: false });
  const listen = () => {
    const heard = [];
    phone.mount(useAppEvents, ({ type }) => heard.push(type));
    return heard;
  };
  return { phone, listen };
}

test('events wait for the first listener, and are heard once', async () => {
  const { listen } = await withUnheardShare();
  expect([listen(), listen()]).toEqual([['home', 'checking'], []]);
});

test("one user's unheard events do not reach the next", async () => {
  const { phone, listen } = await withUnheardShare();
  await perform(phone.read(useAccount).signOut);
  expect(listen()).toEqual([]);
});

test("on the phone's own system it probes only our server, and can stop and start again", async () => {
  const { services, server } = createTestServices();
  const runtime = createRuntime(services);
  const wrapper = (props) => <RuntimeProvider runtime={runtime} {...props} />;
  const { result } = renderHook(() => [useSession().status, useOnline()], { wrapper });

  await perform(() => runtime.start()());
  const stop = await perform(runtime.start);
  await perform(() => runtime.sessions.begin(server.openSession(EMAIL)));
  expect(result.current).toEqual(['signed_in', true]);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(`${services.api.baseUrl}/health`);

  const [, onAppState] = AppState.addEventListener.mock.lastCall;
  for (const state of ['background', 'active']) await perform(() => onAppState(state));
  expect(server.sent('GET /sync')).toHaveLength(2);

  const [onNetwork] = NetInfo.addEventListener.mock.lastCall;
  await perform(() => onNetwork({ isConnected: true, isInternetReachable: false }));
  expect(result.current).toEqual(['signed_in', false]);

  await perform(stop);
  await wait(1000);
  expect(jest.getTimerCount()).toBe(0);
});
