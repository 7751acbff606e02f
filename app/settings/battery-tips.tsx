export { BatteryTipsScreen as default } from '@/components/settings/BatteryTipsScreen';
