import { waitFor } from '@testing-library/react-native';
import { attach } from '../../../../../server/testing/attachments.ts';
import { handsetOf, type Handset } from '../../../../testing/handset.ts';
import { companyWithTechnician } from '../../../../testing/service.ts';
import { smallJpeg } from '../../../../testing/stand-ins/small-jpeg.ts';
import { downloadFaultPhotos } from './download-fault-photos.ts';

async function companyWithFaultPhoto() {
  const company = await companyWithTechnician();
  const reporter = await handsetOf(company.scanner);
  const photoId = await reporter.reportFault(company.asset);
  await reporter.waitForPhotos();
  return { ...company, reporter, photoId };
}

function downloadsOf(phone: Handset): string[] {
  return phone.world.getState().downloadedUris.map((uri) => new URL(uri).pathname);
}

test("a technician's phone downloads a fault's photo before any screen asks for it", async () => {
  const { technician, photoId } = await companyWithFaultPhoto();

  const phone = await handsetOf(technician);

  const path = `/api/attachments/${photoId}`;
  await waitFor(() => expect(downloadsOf(phone)).toEqual([`${path}/thumbnail`, `${path}/file`]));
});

test('a photo that arrives after its report has been downloaded is not missed', async () => {
  const { scanner, technician, asset } = await companyWithTechnician();
  await scanner.scan(asset, { working: false });
  const phone = await handsetOf(technician);
  const { workingSetByScanId } = await scanner.read(asset);
  await attach(scanner, { scanId: String(workingSetByScanId) }, new Uint8Array(smallJpeg()));

  await phone.refresh();

  await waitFor(() => expect(downloadsOf(phone)).toHaveLength(2));
});

test('a photo that has been downloaded is not asked for again', async () => {
  const { technician } = await companyWithFaultPhoto();
  const phone = await handsetOf(technician);
  await waitFor(() => expect(downloadsOf(phone)).toHaveLength(2));

  await downloadFaultPhotos(phone.session);

  expect(downloadsOf(phone)).toHaveLength(2);
});

test('the phone of a member who may not service downloads none', async () => {
  const { reporter } = await companyWithFaultPhoto();

  await downloadFaultPhotos(reporter.session);

  expect(downloadsOf(reporter)).toEqual([]);
});
