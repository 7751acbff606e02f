export { RenameScreen as default } from '@/components/saved/RenameScreen';
