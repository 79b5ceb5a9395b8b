export { Slot as default } from 'expo-router';
export { CrashPage as ErrorBoundary } from '../features/shell/crash-page.tsx';
