import type { Member } from '@tracking/domain/schemas/member';
import type { PhoneSetup, PhoneSetupQuery } from '@tracking/domain/schemas/phone-setup';
import { signInLinkOf } from '@tracking/domain/sign-in-link';
import bwipjs from 'bwip-js/node';
import type { Services } from '../../services.ts';

// bwip-js draws a module two points wide, so this padding is the quiet zone of four modules.
const QR_CODE = { bcid: 'qrcode', scale: 3, padding: 8, backgroundcolor: 'ffffff' };

export async function readPhoneSetup(
  { db, config }: Services,
  { companyId, email }: Member,
  query: PhoneSetupQuery,
): Promise<PhoneSetup> {
  const installLinks = await db
    .selectFrom('companies')
    .select(['iosInstallUrl', 'androidInstallUrl'])
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();

  const serverUrl = new URL(query.serverUrl ?? config.publicUrl).origin;
  const signInLink = signInLinkOf({ serverUrl, email });
  const png = await bwipjs.toBuffer({ ...QR_CODE, text: signInLink });
  return { ...installLinks, signInLink, qrCode: `data:image/png;base64,${png.toString('base64')}` };
}
