import { serverUrl } from './call-api.ts';

/** The link in each mail that the SMTP server has for an address, for tests in another process. */
export async function linksMailedTo(email: string): Promise<string[]> {
  const response = await fetch(`${serverUrl()}/test/mail?to=${encodeURIComponent(email)}`);
  const mails = (await response.json()) as { text: string }[];
  return mails.map(({ text }) => String(text.match(/http\S+/)));
}
