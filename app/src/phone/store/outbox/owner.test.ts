import { randomUUID } from 'node:crypto';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { handsetOf } from '../../../../testing/handset.ts';
import { enterVisit } from '../visit/open-visit.ts';
import { readVisit } from '../visit/saved-visit.ts';
import { ownerOf, reclaimOutboxItems } from './owner.ts';

test('a member who is invited again under a new id keeps their open visit', async () => {
  const { scanner, location } = await companyWithOneAsset();
  const phone = await handsetOf(scanner);
  await enterVisit(phone.session, location.id);
  const { company, member } = phone.state;
  const invitedAgain = { company, member: { ...member, id: randomUUID() } };

  await reclaimOutboxItems(phone.outboxDb, invitedAgain);

  const visit = await readVisit(phone.outboxDb, ownerOf(invitedAgain));
  expect(visit).toMatchObject({ locationId: location.id });
});
