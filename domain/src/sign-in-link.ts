/** The phone app's sign-in screen, under the scheme in its `app.json`. */
export const SIGN_IN_LINK = 'asset-tracking://sign-in';

/** What a set-up code fills in. It holds nothing secret, and signs nobody in. */
export interface SignInDetails {
  serverUrl: string;
  email: string;
}

export function signInLinkOf({ serverUrl, email }: SignInDetails): string {
  return `${SIGN_IN_LINK}?server=${encodeURIComponent(serverUrl)}&email=${encodeURIComponent(email)}`;
}
