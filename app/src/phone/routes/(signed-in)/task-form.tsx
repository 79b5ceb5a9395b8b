export { TaskFormScreen as default } from '../../features/task-form/task-form-screen.tsx';
