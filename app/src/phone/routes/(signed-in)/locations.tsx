export { LocationsScreen as default } from '../../features/accounts/locations-screen.tsx';
