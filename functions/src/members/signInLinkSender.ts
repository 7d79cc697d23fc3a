import {Refusal} from '../../../domain/calls/refusal';
import {buildSignInLinkSettings} from '../../../domain/members/signInLink';
import type {Language} from '../../../domain/text/language';

const REQUEST_TIMEOUT_MS = 10_000;

export type SignInLinkSender = (email: string, language: Language) => Promise<void>;

type SenderSettings = {apiOrigin: string; apiKey: string; linkDomain: string};

/** Has Firebase Authentication send the e-mail. The Admin SDK can only generate a link. */
export const createSignInLinkSender =
  (getSettings: () => SenderSettings): SignInLinkSender =>
  async (email, language) => {
    const {apiOrigin, apiKey, linkDomain} = getSettings();
    const link = buildSignInLinkSettings(linkDomain);
    const response = await fetch(`${apiOrigin}/v1/accounts:sendOobCode?key=${apiKey}`, {
      method: 'POST',
      headers: {'Content-Type': 'application/json', 'X-Firebase-Locale': language},
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      body: JSON.stringify({
        requestType: 'EMAIL_SIGNIN',
        email,
        continueUrl: link.url,
        canHandleCodeInApp: link.handleCodeInApp,
        iOSBundleId: link.iOS.bundleId,
        androidPackageName: link.android.packageName,
        linkDomain: link.linkDomain,
      }),
    });
    if (!response.ok) {
      throw new Refusal('unavailable', 'mailNotSent');
    }
  };
