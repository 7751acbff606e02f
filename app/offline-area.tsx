export { OfflineAreaScreen as default } from '@/components/offline/OfflineAreaScreen';
