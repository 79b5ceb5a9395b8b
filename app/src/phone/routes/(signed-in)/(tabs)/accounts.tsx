export { AccountsScreen as default } from '../../../features/accounts/accounts-screen.tsx';
