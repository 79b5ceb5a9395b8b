export const STEPS_AFTER_RESTORE = [
  'Check every user. Anyone deactivated since then is active again, and permissions and passwords are as they were.',
  'Renew open invites, whose links no longer work. Invite anyone who joined since then again, at the same address.',
  'Have everyone sign in again soon, on each phone they used. It then sends their last 14 days of scans.',
  'Enter other changes again. Scans of assets added since then show as unknown tags.',
  'New labels get longer numbers, so that they repeat none printed since then.',
];
