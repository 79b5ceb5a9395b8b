export { VisitScreen as default } from '../../features/visit/visit-screen.tsx';
