import { expect, test } from 'vitest';
import { runningDeployment } from '../testing/faults/deployment.ts';

test("an invite outlasts a mail server's outage, and a restart during it", async () => {
  const { server, admin, inbox, start } = await runningDeployment();
  inbox.isDown = true;
  const { member, link } = await admin.invite();
  await expect.poll(() => inbox.refusals).toBeGreaterThan(0);

  await server.stop();
  inbox.isDown = false;
  await start();

  await expect
    .poll(() => inbox.mailTo(member.email))
    .toMatchObject([{ text: expect.stringContaining(link) }]);
});

test("the mail server's reason for a refusal is logged", async () => {
  const { server, admin, inbox } = await runningDeployment();
  inbox.isDown = true;

  await admin.invite();

  await expect.poll(() => server.log()).toContain('451 Try again later');
});

test('the log says whom a refused mail was for', async () => {
  const { server, admin, inbox } = await runningDeployment();
  inbox.isDown = true;

  await admin.invite({ email: 'sam@example.com' });

  await expect.poll(() => server.log()).toContain('"to":"sam@example.com"');
});

test('an invite whose process is killed in mid-send is sent by the next', async () => {
  const { server, admin, inbox, start } = await runningDeployment();
  const email = 'sam@example.com';
  const stalled = inbox.stallNextMailTo(email);
  const { link } = await admin.invite({ email });
  await stalled;

  await server.stop('SIGKILL');
  await start();

  await expect
    .poll(() => inbox.mailTo(email))
    .toMatchObject([{ text: expect.stringContaining(link) }]);
});
