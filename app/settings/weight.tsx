export { WeightScreen as default } from '@/components/settings/NumberSettingScreen';
