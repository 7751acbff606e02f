export { PassScreen as default } from '@/components/pass/PassScreen';
