import { errors } from '../../errors.ts';

export const OPEN_PER_COMPANY = 100;
const RETRY_AFTER_SECONDS = 15;

type WhileOpen = <Result>(companyId: string, work: () => Promise<Result>) => Promise<Result>;

/** Each upload holds a temporary file until it is answered. */
export function limitOpenUploads(): WhileOpen {
  const uploadsOf = new Map<string, { open: number }>();

  return async (companyId, work) => {
    const uploads = uploadsOf.get(companyId) ?? { open: 0 };
    uploadsOf.set(companyId, uploads);
    if (uploads.open >= OPEN_PER_COMPANY) throw errors.tooManyUploads(RETRY_AFTER_SECONDS);

    uploads.open += 1;
    try {
      return await work();
    } finally {
      uploads.open -= 1;
    }
  };
}
