export { LicenceTextScreen as default } from '@/components/settings/LicenceTextScreen';
