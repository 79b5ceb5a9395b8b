export { routeOfLink as redirectSystemPath } from '../features/sign-in/sign-in-link.ts';
