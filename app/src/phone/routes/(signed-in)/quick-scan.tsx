export { QuickScanScreen as default } from '../../features/quick-scan/quick-scan-screen.tsx';
