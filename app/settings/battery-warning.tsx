export { BatteryWarningScreen as default } from '@/components/settings/NumberSettingScreen';
