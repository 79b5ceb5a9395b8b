export { UnknownTagsScreen as default } from '../../features/tagging/unknown-tags-screen.tsx';
