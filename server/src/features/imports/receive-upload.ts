import type { ImportKind } from '@tracking/domain/import/fields';
import { importUploadSchema, MAX_IMPORT_BYTES } from '@tracking/domain/schemas/import-upload';
import { storableText } from '@tracking/domain/text';
import type { FastifyRequest } from 'fastify';
import { errors, fieldErrorsOf } from '../../errors.ts';

/** Room for the form's other fields and its boundaries. */
const FORM_BYTES = 16 * 1024;
const LONGEST_FILE_NAME = 200;

export const UPLOAD_LIMITS = { fileSize: MAX_IMPORT_BYTES, files: 1, fields: 10, fieldSize: 1000 };

export interface Upload {
  kind: ImportKind;
  encoding: string;
  fileName: string;
  file: Uint8Array;
}

interface Form {
  fields: Record<string, unknown>;
  attachment?: Pick<Upload, 'fileName' | 'file'>;
}

export async function receiveUpload(request: FastifyRequest): Promise<Upload> {
  if (Number(request.headers['content-length']) > MAX_IMPORT_BYTES + FORM_BYTES) {
    throw errors.fileTooLarge(MAX_IMPORT_BYTES);
  }

  const { fields, attachment } = await readForm(request).catch((error: unknown) => {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw errors.fileTooLarge(MAX_IMPORT_BYTES);
    }
    throw errors.invalid({ file: 'Send one file, in a multipart form.' });
  });

  const { data, error } = importUploadSchema.safeParse(fields);
  if (error) throw errors.invalid(fieldErrorsOf(error, 'body'));
  if (attachment === undefined) throw errors.invalid({ file: 'Choose a file.' });
  return { ...data, ...attachment };
}

async function readForm(request: FastifyRequest): Promise<Form> {
  const form: Form = { fields: {} };
  for await (const part of request.parts()) {
    if (part.type === 'field') {
      form.fields[part.fieldname] = part.value;
    } else {
      const fileName = storableText((part.filename || 'Untitled').slice(0, LONGEST_FILE_NAME));
      form.attachment = { fileName, file: await part.toBuffer() };
    }
  }
  return form;
}
