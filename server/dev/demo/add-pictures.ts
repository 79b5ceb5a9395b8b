import type { NewAttachment } from '@tracking/domain/schemas/attachment';
import type { Page } from '@tracking/domain/schemas/page';
import type { ServiceRecord, WaitingAsset } from '@tracking/domain/schemas/service';
import type { Category } from './data/catalogue.ts';
import { assetAt, siteOf, type Demo } from './demo.ts';
import { drawFault, drawMachine } from './draw-pictures.ts';
import type { Client } from './staff.ts';

/** Pictures of one café's machines, of those that are broken and their faults, and of one repair. */
export async function addPictures(demo: Demo): Promise<void> {
  const { technician } = demo.staff;
  const broken = await technician.call<Page<WaitingAsset>>('GET', '/service-list?only=broken');
  const machines = [...siteOf(demo, 'gull/Pike Street').assets, ...broken.items];

  for (const [assetId, category] of new Map(machines.map(({ id, category }) => [id, category]))) {
    const picture = await drawMachine(category as Category);
    await upload(technician, { assetId, name: 'Front.jpg' }, picture);
  }
  for (const { category, workingSetByScanId: scanId, workingSetAt: addedAt } of broken.items) {
    if (scanId === null || addedAt === null) continue;
    const picture = await drawFault(category as Category);
    await upload(technician, { scanId, addedAt, name: 'The trouble.jpg' }, picture);
  }
  await addPictureOfRepair(demo);
}

async function addPictureOfRepair(demo: Demo): Promise<void> {
  const { technician } = demo.staff;
  const { id } = assetAt(demo, 'stitch/East Pine', 'Espresso machine');
  const repairs = await technician.call<Page<ServiceRecord>>(
    'GET',
    `/service-records?assetId=${id}`,
  );

  for (const { id: serviceRecordId, doneAt: addedAt } of repairs.items) {
    const picture = await drawMachine('Espresso machine');
    await upload(technician, { serviceRecordId, addedAt, name: 'Running again.jpg' }, picture);
  }
}

async function upload(person: Client, query: NewAttachment, picture: Buffer): Promise<void> {
  const path = `/attachments/${crypto.randomUUID()}?${new URLSearchParams(query).toString()}`;
  await person.call('PUT', path, picture);
}
