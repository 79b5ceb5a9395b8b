import type { LoggedChange, RecordType } from './schemas/history.ts';

const NOUNS: Record<RecordType, string> = {
  asset: 'asset',
  account: 'account',
  location: 'location',
  member: 'user',
  company: 'settings',
};

const VERBS: Record<LoggedChange['action'], string> = {
  created: 'Added',
  edited: 'Changed',
  deleted: 'Deleted',
  restored: 'Restored',
};

export function authorOf({ memberName }: LoggedChange): string {
  return memberName ?? 'Server operator';
}

export function deedOf({ action, recordType, recordId, memberId, fields }: LoggedChange): string {
  if (memberId === recordId && fields.name?.from === null) return 'Accepted invite';
  if (fields.inviteLink) return 'Renewed invite';
  if (fields.password) return 'Set new password';
  if (fields.dismissedTag) return 'Dismissed unknown tag';
  if (fields.dismissedFind) return 'Kept found asset written off';
  if (fields.dismissedVisit) return 'Said that the record is right';
  if (fields.issuedCodes) return 'Made new codes for labels';
  if (fields.filedYear) return 'Marked tax year as filed';
  if (fields.reopenedYear) return 'Reopened tax year';
  if (fields.redatedMoveTo) return 'Changed date of move';
  if (fields.removedMoveTo) return 'Removed move';
  if (fields.restoredTo) return 'Restored server from a backup';
  if (action === 'edited' && (fields.locationId || fields.movedTo)) return 'Moved asset';
  if (action === 'created' && recordType === 'member') return 'Invited user';
  if (action === 'created' && recordType === 'company') return 'Created company';
  return `${VERBS[action]} ${NOUNS[recordType]}`;
}
