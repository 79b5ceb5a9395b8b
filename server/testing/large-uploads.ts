import { once } from 'node:events';
import { request, type ClientRequest, type IncomingMessage } from 'node:http';
import { MAX_IMPORT_BYTES } from '@tracking/domain/schemas/import-upload';
import { serverUrl } from './call-api.ts';
import type { Person } from './person.ts';

interface LargeUploads {
  /** The first answer that any of them got. */
  refusal: IncomingMessage;
  cancel: () => void;
}

/** Each sender announces a file of the largest size and sends none of it, until one is refused. */
export async function beginLargeUploads(senders: Person[]): Promise<LargeUploads> {
  const uploads = senders.map(beginUpload);
  const answers = uploads.map((upload) => once(upload, 'response'));
  const [refusal] = (await Promise.any(answers)) as [IncomingMessage];
  return {
    refusal,
    cancel() {
      for (const upload of uploads) upload.destroy();
    },
  };
}

function beginUpload({ token }: Person): ClientRequest {
  const upload = request(`${serverUrl()}/api/import`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'multipart/form-data; boundary=x',
      'Content-Length': MAX_IMPORT_BYTES,
    },
  });
  // Cancelling it counts as an error.
  upload.on('error', () => {}).flushHeaders();
  return upload;
}
