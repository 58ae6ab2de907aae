import { APP_ID } from '@forelook/contract';
import { AuthRequest, ResponseType } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { PlatformSignIn } from '../services';

/** How Google and Apple say that the user declined on their page. */
const DECLINED = ['access_denied', 'user_cancelled_authorize'];

/**
 * Apple and Google return only to an https address, so the browser goes by way of `startUrl` on
 * the server. It carries the nonce's hash alone, so a token caught on the way back is useless.
 */
export function createPlatformSignIn(startUrl: string, returnUrl: string): PlatformSignIn {
  return async (provider) => {
    const nonce = randomUUID();
    const request = new AuthRequest({
      clientId: APP_ID,
      redirectUri: returnUrl,
      responseType: ResponseType.IdToken,
      usePKCE: false,
      extraParams: {
        provider,
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      },
    });
    const result = await request.promptAsync({ authorizationEndpoint: startUrl });
    if (result.type !== 'success' && result.type !== 'error') return null;

    const { id_token: identityToken, code: authorizationCode, error = '' } = result.params;
    if (DECLINED.includes(error)) return null;
    if (result.error) throw result.error;
    if (!identityToken) throw new Error('The sign-in came back without an identity token.');
    return { provider, identityToken, nonce, authorizationCode };
  };
}
