import { APP_OUTDATED, SERVER_OUTDATED } from '@tracking/domain/protocol';
import { MAX_ATTACHMENT_BYTES } from '@tracking/domain/schemas/attachment';
import type { ErrorBody, FieldErrors } from '@tracking/domain/schemas/error';
import { countOf } from '@tracking/domain/text';
import type { ZodError } from 'zod';

export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;
  readonly headers: Record<string, string> = {};

  constructor(status: number, code: string, message: string, fields?: FieldErrors) {
    super(message);
    this.status = status;
    this.body = { code, message, fields };
  }
}

/** Every refusal that the API gives. */
export const errors = {
  invalid: (fields: FieldErrors) => new ApiError(400, 'invalid', summarise(fields), fields),
  invalidExtra: (path: string, fieldName: string, message: string) =>
    new ApiError(400, 'invalid', `${fieldName}: ${message}`, { [path]: message }),
  inviteNotValid: () =>
    new ApiError(
      400,
      'invite_not_valid',
      'This invite has expired or was already used. Ask your administrator for a new one.',
    ),
  resetNotValid: () =>
    new ApiError(
      400,
      'reset_not_valid',
      'This link has expired, was already used, or was replaced by a newer one.',
    ),
  tooManyForExcel: (mostRows: number) =>
    new ApiError(
      400,
      'too_many_rows',
      `An Excel export holds up to ${countOf(mostRows, 'row')}, and this list has more. Export it as CSV, or filter it first.`,
    ),
  tooManyForStatement: (mostAssets: number) =>
    new ApiError(
      400,
      'too_many_rows',
      `A statement lists up to ${countOf(mostAssets, 'machine')}, and this account has more. Export its assets instead.`,
    ),
  unreadable: () => new ApiError(400, 'bad_request', 'This request could not be read.'),
  damagedFile: () =>
    new ApiError(
      400,
      'damaged_file',
      'This file is damaged or incomplete. Save it again, and add the new copy.',
    ),
  signedOut: () => new ApiError(401, 'signed_out', 'Sign in to continue.'),
  wrongCredentials: () => new ApiError(401, 'wrong_credentials', 'Wrong e-mail or password'),
  noCompany: () => new ApiError(403, 'no_company', 'Ask your administrator for access.'),
  forbidden: () =>
    new ApiError(403, 'forbidden', 'You do not have permission for this. Ask your administrator.'),
  photosOnly: () =>
    new ApiError(
      403,
      'forbidden',
      'You may add photos here, but not PDFs. Ask your administrator.',
    ),
  fileMissing: () =>
    new ApiError(404, 'file_missing', 'This file is missing from the server. Add it again.'),
  notFound: (what: string) => new ApiError(404, 'not_found', `There is no such ${what}.`),
  merged: (what: string, mergedIntoId: string) => {
    const error = new ApiError(404, 'not_found', `This ${what} was merged into another.`);
    error.body.mergedIntoId = mergedIntoId;
    return error;
  },
  unknownReference: (field: string, what: string) =>
    new ApiError(404, 'not_found', `There is no such ${what}.`, {
      [field]: `There is no such ${what}.`,
    }),
  timedOut: () =>
    new ApiError(
      408,
      'timed_out',
      'The request took too long to arrive. Check your connection and try again.',
    ),
  uploadCut: () => new ApiError(408, 'upload_cut', 'Only part of the file arrived. Send it again.'),
  conflict: (field: string, message: string) =>
    new ApiError(409, 'conflict', message, { [field]: message }),
  activeElsewhere: () =>
    new ApiError(
      409,
      'active_elsewhere',
      'This login is active in another company, and must leave it to join this one.',
    ),
  assetDeleted: () => new ApiError(409, 'asset_deleted', 'This asset has been deleted.'),
  assetNotDeleted: () =>
    new ApiError(
      409,
      'asset_not_deleted',
      'This asset is not deleted. Someone may have restored it.',
    ),
  restoredElsewhere: (place: string) =>
    new ApiError(
      409,
      'asset_not_deleted',
      `This asset has already been restored, and is assigned to ${place}. Nothing was changed.`,
    ),
  staleEdit: () =>
    new ApiError(409, 'stale_edit', 'Someone changed this record after you opened it.'),
  accessChanged: () =>
    new ApiError(409, 'access_changed', 'Your permissions have just changed. Try again.'),
  appOutdated: () => new ApiError(409, APP_OUTDATED.code, APP_OUTDATED.message),
  serverOutdated: () => new ApiError(409, SERVER_OUTDATED.code, SERVER_OUTDATED.message),
  fileTooLarge: (maxBytes: number) => {
    const message = `This file is larger than ${maxBytes / 1024 / 1024} MB. Split it into smaller files.`;
    return new ApiError(413, 'file_too_large', message, { file: message });
  },
  attachmentTooLarge: () =>
    new ApiError(
      413,
      'file_too_large',
      `This file is larger than ${MAX_ATTACHMENT_BYTES / 1024 / 1024} MB. Add a smaller copy.`,
    ),
  tooManyPixels: (megapixels: number) =>
    new ApiError(
      413,
      'file_too_large',
      `This picture has more than ${megapixels} megapixels. Add a smaller copy.`,
    ),
  bodyTooLarge: (maxBytes: number) =>
    new ApiError(
      413,
      'too_large',
      `This request is larger than ${maxBytes / 1024 / 1024} MB. Send it in smaller parts.`,
    ),
  wrongContentType: () =>
    new ApiError(
      415,
      'bad_request',
      'Send the body as application/json, or an import as a multipart form.',
    ),
  unknownFile: () =>
    new ApiError(
      415,
      'unsupported_file',
      'This file is not a JPEG, PNG or WebP picture, or a PDF.',
    ),
  heicFile: () =>
    new ApiError(
      415,
      'unsupported_file',
      'HEIC photos cannot be read. Export this one as a JPEG, or take it with the phone app.',
    ),
  tooManyGuesses: (waitSeconds: number) =>
    tooMany('too_many_guesses', 'wrong passwords', waitSeconds),
  tooManyCalls: (waitSeconds: number) => tooMany('too_many_requests', 'requests', waitSeconds),
  tooManyInvites: (waitSeconds: number) => tooMany('too_many_invites', 'invites', waitSeconds),
  tooManyUploads: (waitSeconds: number) =>
    tooMany('too_many_uploads', 'files are being read just now', waitSeconds),
  headersTooLarge: () =>
    new ApiError(431, 'too_large', 'The address or the headers of this request are too long.'),
  /** Ends the work of a request that nobody waits for, so it is never received. */
  clientLeft: () => new ApiError(499, 'client_left', 'The request was cancelled.'),
  databaseAway: () =>
    new ApiError(503, 'unavailable', "The server can't reach its database. Try again in a moment."),
  internal: () => new ApiError(500, 'internal', 'Something went wrong on the server. Try again.'),
};

function tooMany(code: string, what: string, waitSeconds: number): ApiError {
  const wait =
    waitSeconds < 60
      ? countOf(waitSeconds, 'second')
      : countOf(Math.ceil(waitSeconds / 60), 'minute');
  const error = new ApiError(429, code, `Too many ${what}. Try again in ${wait}.`);
  error.headers['Retry-After'] = String(waitSeconds);
  return error;
}

// Or a body with thousands of wrong values would get a refusal of megabytes.
const MOST_ISSUES = 50;

/** The first message for each field. A problem with the input as a whole goes under `wholeName`. */
export function fieldErrorsOf(error: ZodError, wholeName: string): FieldErrors {
  const fields: FieldErrors = {};
  for (const issue of error.issues.slice(0, MOST_ISSUES)) {
    fields[issue.path.join('.') || wholeName] ??= issue.message;
  }
  return fields;
}

export function refuseIfAny(fields: FieldErrors): void {
  if (Object.keys(fields).length > 0) throw errors.invalid(fields);
}

function summarise(fields: FieldErrors): string {
  return Object.entries(fields)
    .map(([field, message]) => `${labelOf(field)}: ${message}`)
    .join(' ');
}

/** `usefulLifeYears` reads "Useful life years", and `costCents` "Cost". */
function labelOf(field: string): string {
  const words = field
    .replace(/(Cents|Id)$/, '')
    .replace(/[A-Z]/g, ' $&')
    .toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}
