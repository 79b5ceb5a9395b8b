export { AccountFormScreen as default } from '../../features/account-form/account-form-screen.tsx';
