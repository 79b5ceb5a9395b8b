import { z } from 'zod';
import { installLinksSchema, webLink } from './company.ts';

export const phoneSetupQuery = z.object({
  serverUrl: webLink(300)
    .optional()
    .describe('The address that the phone is to use. Without it, the server’s public address.'),
});
export type PhoneSetupQuery = z.output<typeof phoneSetupQuery>;

export const phoneSetupSchema = installLinksSchema.extend({
  /** Opens the app's sign-in screen, with the server and the e-mail address filled in. */
  signInLink: z.string(),
  /** That link as a QR code: a PNG in a data address. */
  qrCode: z.string(),
});
export type PhoneSetup = z.output<typeof phoneSetupSchema>;
