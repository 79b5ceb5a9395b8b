export { ServiceScreen as default } from '../../features/service/service-screen.tsx';
