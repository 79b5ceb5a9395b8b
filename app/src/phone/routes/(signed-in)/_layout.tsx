export { SignedInLayout as default } from '../../features/shell/signed-in-layout.tsx';

// The tabs are under any screen that a link opens, so that there is always a way back.
export const unstable_settings = { anchor: '(tabs)' };
