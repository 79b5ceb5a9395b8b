export { LocationScreen as default } from '../../../features/accounts/location-screen.tsx';
