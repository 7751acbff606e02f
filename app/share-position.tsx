export { SharePositionScreen as default } from '@/components/sharing/SharePositionScreen';
