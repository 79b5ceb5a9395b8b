export { TaskScreen as default } from '../../../features/tasks/task-screen.tsx';
