import { SIGN_IN_LINK, signInLinkOf } from '@tracking/domain/sign-in-link';
import appConfig from '../../../../app.json';
import { detailsOfCode } from './sign-in-link.ts';

const email = 'sam+van&2@example.com';

test("the link is under the app's own scheme", () => {
  expect(SIGN_IN_LINK).toBe(`${appConfig.expo.scheme}://sign-in`);
});

test('a code gives back the server and the address that went into it', () => {
  const details = { serverUrl: 'https://assets.example.com:8443', email };

  expect(detailsOfCode(signInLinkOf(details))).toEqual(details);
});

test.each([
  'https://assets.example.com@other.example.com',
  'https://аssets.example.com',
  'https://assets.example.com/other',
  'file:///assets',
  '',
])('a code for the server %j is not read', (serverUrl) => {
  expect(detailsOfCode(signInLinkOf({ serverUrl, email }))).toBeNull();
});
