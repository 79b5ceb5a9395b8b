import { idParams } from '@tracking/domain/schemas/fields';
import type { Member } from '@tracking/domain/schemas/member';
import { pageOf } from '@tracking/domain/schemas/page';
import { scanResultsSchema } from '@tracking/domain/schemas/scan';
import {
  assigneeListSchema,
  listedTaskSchema,
  MAX_TASK_FAILURES_PER_BATCH,
  newTaskFailureSchema,
  newTaskSchema,
  sitesByDriverSchema,
  taskEditSchema,
  taskFailureBatchSchema,
  taskListSchema,
  taskPlanChangesSchema,
  taskQuerySchema,
  tasksBySiteSchema,
  taskSitesSchema,
  type ListedTask,
} from '@tracking/domain/schemas/task';
import { readSnapshot } from '../../db/snapshot.ts';
import { writeCompany, type Write } from '../../db/write.ts';
import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { listAssignees } from './assignees.ts';
import { closeTask, editTask, reopenTask } from './change-task.ts';
import { createTasksForAssets, pickUpEverything } from './create-by-site.ts';
import { createTask } from './create-tasks.ts';
import { getListedTask, listTasks, readListedTasks } from './list-tasks.ts';
import { receiveFailures } from './receive-failures.ts';
import { countSitesByDriver } from './sites-by-driver.ts';

export function taskRoutes(api: Api, services: Services): void {
  const oneTask = { 200: listedTaskSchema };

  function changeAndRead(
    member: Member,
    id: string,
    change: (write: Write) => Promise<void>,
  ): Promise<ListedTask> {
    return writeCompany(services, member, async (write) => {
      await change(write);
      return getListedTask(write, id);
    });
  }

  api.get('/tasks', {
    config: { access: 'member' },
    schema: {
      summary: 'List tasks',
      description: 'Unfinished tasks come by their date. Any other list has the newest first.',
      querystring: taskQuerySchema,
      response: { 200: pageOf(listedTaskSchema) },
    },
    handler: ({ caller: { company }, query }) =>
      readSnapshot(services.db, (db) =>
        listTasks({ db, company, now: services.clock.now() }, query),
      ),
  });

  api.get('/tasks/assignees', {
    config: { access: 'manageTasks' },
    schema: {
      summary: 'List the people who can be given a task',
      response: { 200: assigneeListSchema },
    },
    handler: async ({ caller }) => ({ items: await listAssignees(services.db, caller.company.id) }),
  });

  api.post('/tasks/drivers', {
    config: { access: 'manageTasks' },
    schema: {
      summary: 'Tell which drivers would get the tasks at some sites',
      description: 'Changes nothing. It is a POST because many ids do not fit in an address.',
      body: taskSitesSchema,
      response: { 200: sitesByDriverSchema },
    },
    handler: async ({ caller, body }) => ({
      items: await countSitesByDriver({ db: services.db, companyId: caller.company.id }, body),
    }),
  });

  api.get('/tasks/:id', {
    config: { access: 'member' },
    schema: { summary: 'Read a task', params: idParams, response: oneTask },
    handler: ({ caller: { company }, params }) =>
      readSnapshot(services.db, (db) =>
        getListedTask({ db, company, now: services.clock.now() }, params.id),
      ),
  });

  api.post('/tasks', {
    config: { access: 'manageTasks' },
    schema: {
      summary: 'Ask for a delivery, a pickup, a swap, service or a search',
      body: newTaskSchema,
      response: oneTask,
    },
    handler: ({ caller, body }) =>
      writeCompany(services, caller.member, async (write) =>
        getListedTask(write, await createTask(write, body)),
      ),
  });

  api.post('/tasks/by-site', {
    config: { access: 'manageTasks' },
    schema: {
      summary: 'Ask for work on machines wherever they are',
      description:
        'Makes a task for each site. A machine that such a task already names is left out.',
      body: tasksBySiteSchema,
      response: { 200: taskListSchema },
    },
    handler: ({ caller, body }) =>
      writeCompany(services, caller.member, async (write) => {
        const ids = await createTasksForAssets(write, body);
        return { items: await readListedTasks(write, ids) };
      }),
  });

  api.post('/accounts/:id/pickup', {
    config: { access: 'manageTasks' },
    schema: {
      summary: "Ask for a pickup of all of an account's machines",
      description: 'Makes a task for each site. A machine that a pickup already names is left out.',
      params: idParams,
      body: taskPlanChangesSchema,
      response: { 200: taskListSchema },
    },
    handler: ({ caller, params, body }) =>
      writeCompany(services, caller.member, async (write) => {
        const ids = await pickUpEverything(write, params.id, body);
        return { items: await readListedTasks(write, ids) };
      }),
  });

  api.put('/tasks/:id', {
    config: { access: 'manageTasks' },
    schema: {
      summary: "Change a task's person, date or note",
      params: idParams,
      body: taskEditSchema,
      response: oneTask,
    },
    handler: ({ caller, params: { id }, body }) =>
      changeAndRead(caller.member, id, (write) => editTask(write, id, body)),
  });

  api.post('/tasks/:id/close', {
    config: { access: 'manageTasks' },
    schema: { summary: 'Mark a task as done by hand', params: idParams, response: oneTask },
    handler: ({ caller, params: { id } }) =>
      changeAndRead(caller.member, id, (write) => closeTask(write, id, 'done')),
  });

  api.post('/tasks/:id/cancel', {
    config: { access: 'manageTasks' },
    schema: { summary: 'Cancel a task', params: idParams, response: oneTask },
    handler: ({ caller, params: { id } }) =>
      changeAndRead(caller.member, id, (write) => closeTask(write, id, 'cancelled')),
  });

  api.post('/tasks/:id/reopen', {
    config: { access: 'manageTasks' },
    schema: {
      summary: 'Ask again for a task that failed, or that was closed by hand',
      params: idParams,
      body: taskPlanChangesSchema,
      response: oneTask,
    },
    handler: ({ caller, params: { id }, body }) =>
      changeAndRead(caller.member, id, (write) => reopenTask(write, id, body)),
  });

  api.post('/task-failures', {
    config: {
      access: 'member',
      checkedByHandler: { body: newTaskFailureSchema.array().max(MAX_TASK_FAILURES_PER_BATCH) },
    },
    schema: {
      summary: 'Send a batch of reports that a task could not be done',
      description: 'Each report is saved or rejected by itself, and sending one again is safe.',
      body: taskFailureBatchSchema,
      response: { 200: scanResultsSchema },
    },
    handler: async ({ caller: { member }, body }) => ({
      results: await writeCompany(services, member, (write) =>
        receiveFailures(write, member, body),
      ),
    }),
  });
}
