import { MAX_IMPORT_BYTES } from '@tracking/domain/schemas/import-upload';
import type { FastifyRequest } from 'fastify';
import { errors } from '../../errors.ts';

// Small files count as this much, so that their number is limited too.
const LEAST_BYTES = 1024 * 1024;
const BYTES_PER_COMPANY = 2 * MAX_IMPORT_BYTES;
const TOTAL_BYTES = 4 * MAX_IMPORT_BYTES;
const RETRY_AFTER_SECONDS = 15;

interface HeldUpload {
  companyId: string;
  bytes: number;
}

type WithRoom = <Result>(request: FastifyRequest, work: () => Promise<Result>) => Promise<Result>;

/**
 * An upload stays in memory until its preview ends. One that there is no room for is refused by its
 * stated length, before any of it is read.
 */
export function limitUploads(): WithRoom {
  const held = new Set<HeldUpload>();

  return async (request, work) => {
    const upload = { companyId: request.caller.company.id, bytes: sizeOf(request) };
    const all = [...held, upload];
    const own = all.filter(({ companyId }) => companyId === upload.companyId);
    if (bytesOf(all) > TOTAL_BYTES || bytesOf(own) > BYTES_PER_COMPANY) {
      throw errors.tooManyUploads(RETRY_AFTER_SECONDS);
    }

    held.add(upload);
    try {
      return await work();
    } finally {
      held.delete(upload);
    }
  };
}

function sizeOf({ headers }: FastifyRequest): number {
  const stated = Number(headers['content-length'] ?? MAX_IMPORT_BYTES);
  return Math.min(Math.max(stated, LEAST_BYTES), MAX_IMPORT_BYTES);
}

function bytesOf(uploads: HeldUpload[]): number {
  return uploads.reduce((sum, { bytes }) => sum + bytes, 0);
}
