export { forkServer as default } from '../../server/testing/fork-server.ts';
