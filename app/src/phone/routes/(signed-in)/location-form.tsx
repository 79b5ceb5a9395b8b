export { LocationFormScreen as default } from '../../features/location-form/location-form-screen.tsx';
