// These share many forms and tables, so they are fetched together, by an `import()` of this file.
// Metro puts code that two `import()`s share into a file that every page loads, even the sign-in.

export { default as AccountListPage } from '../account-list/account-list-page.tsx';
export { default as AccountPage } from '../accounts/account-page.tsx';
export { AssetFormDialog } from '../assets/asset-form-dialog.tsx';
export { default as AssetPage } from '../assets/asset-page.tsx';
export { SelectionBar } from '../assets/selection-bar.tsx';
export { default as AttentionPage } from '../attention/attention-page.tsx';
export { default as DashboardPage } from '../dashboard/dashboard-page.tsx';
export { default as IdleAssetsPage } from '../dashboard/idle-page.tsx';
export { default as DayPage } from '../days/day-page.tsx';
export { default as DaysPage } from '../days/days-page.tsx';
export { default as RoutesPage } from '../delivery-routes/routes-page.tsx';
export { default as ChangeLogPage } from '../history/change-log-page.tsx';
export { default as LabelsPage } from '../labels/labels-page.tsx';
export { default as LocationListPage } from '../locations/location-list-page.tsx';
export { default as LocationPage } from '../locations/location-page.tsx';
export { default as FaultMailPage } from '../service/fault-mail-page.tsx';
export { default as ModelsPage } from '../service/models-page.tsx';
export { default as ServicePage } from '../service/service-page.tsx';
export { SetRatesDialog } from '../settings/rate-dialogs.tsx';
export { RateList } from '../settings/rate-list.tsx';
export { default as SettingsPage } from '../settings/settings-page.tsx';
export { default as TasksPage } from '../tasks/tasks-page.tsx';
