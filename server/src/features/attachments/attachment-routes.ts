import { Readable } from 'node:stream';
import { canAddPhoto } from '@tracking/domain/attachment-access';
import {
  ATTACHMENT_TYPES,
  attachmentQuerySchema,
  attachmentSchema,
  MAX_ATTACHMENT_BYTES,
  newAttachmentSchema,
} from '@tracking/domain/schemas/attachment';
import { idParams } from '@tracking/domain/schemas/fields';
import { pageOf } from '@tracking/domain/schemas/page';
import { z } from 'zod';
import { errors } from '../../errors.ts';
import type { Api } from '../../http/api.ts';
import { requesterOf } from '../../http/requester.ts';
import type { FileServices } from '../../services.ts';
import { addAttachment } from './add-attachment.ts';
import { limitOpenUploads } from './limit-open-uploads.ts';
import { getVisibleAttachment, listAttachments } from './read-attachments.ts';
import { withSentFile } from './receive-file.ts';
import { removeAttachment } from './remove-attachment.ts';
import { sendAttachment } from './send-attachment.ts';

export function attachmentRoutes(api: Api, services: FileServices): void {
  const { db, files } = services;

  // In a scope of its own, so that no other route takes any bytes.
  api.register((uploads: Api, _options, done) => {
    uploadRoute(uploads, services);
    done();
  });

  api.get('/attachments', {
    config: { access: 'member' },
    schema: {
      summary: "List a record's photos and documents",
      description:
        "An asset's list also holds those of its faults and service. An account's is for those who may see revenue.",
      querystring: attachmentQuerySchema,
      response: { 200: pageOf(attachmentSchema) },
    },
    handler: ({ caller, query }) => listAttachments(db, caller.member, query),
  });

  api.get('/attachments/:id/file', {
    config: { access: 'member' },
    schema: { summary: 'Download a photo or a PDF', params: idParams, produces: ATTACHMENT_TYPES },
    async handler({ caller, params }, reply) {
      const attachment = await getVisibleAttachment(db, caller.member, params.id);
      await sendAttachment(reply, files, attachment, 'whole');
    },
  });

  api.get('/attachments/:id/thumbnail', {
    config: { access: 'member' },
    schema: { summary: "Download a photo's thumbnail", params: idParams, produces: ['image/jpeg'] },
    async handler({ caller, params }, reply) {
      const attachment = await getVisibleAttachment(db, caller.member, params.id);
      await sendAttachment(reply, files, attachment, 'thumbnail');
    },
  });

  api.delete('/attachments/:id', {
    config: { access: 'member' },
    schema: {
      summary: 'Remove a photo or a PDF',
      description: "Someone else's takes the right to edit its record.",
      params: idParams,
    },
    async handler({ caller, params }, reply) {
      await removeAttachment(services, caller.member, params.id);
      return reply.status(204).send();
    },
  });
}

function uploadRoute(uploads: Api, services: FileServices): void {
  const whileOpen = limitOpenUploads();
  // The content decides the type, whatever the sender calls it.
  uploads.removeAllContentTypeParsers();
  uploads.addContentTypeParser('*', (_request, body, done) => done(null, body));

  uploads.put('/attachments/:id', {
    config: { access: 'member', checkedByHandler: { body: z.file() } },
    schema: {
      summary: 'Add a photo or a PDF, under an id of your making',
      description:
        'Sending it again is safe. A PDF, or any file on an account, takes the right to edit the record.',
      consumes: ATTACHMENT_TYPES,
      params: idParams,
      querystring: newAttachmentSchema,
      response: { 200: attachmentSchema },
    },
    handler({ caller: { member }, params: { id }, query, headers, body }, reply) {
      if (!canAddPhoto(member, query)) throw errors.forbidden();
      if (!(body instanceof Readable)) throw errors.unknownFile();
      if (Number(headers['content-length']) > MAX_ATTACHMENT_BYTES) {
        throw errors.attachmentTooLarge();
      }

      const requester = requesterOf(reply);
      return whileOpen(member.companyId, () =>
        withSentFile(body, (file) =>
          addAttachment(services, member, { id, query, file, requester }),
        ),
      );
    },
  });
}
