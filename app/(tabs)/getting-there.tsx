export { GettingThereScreen as default } from '@/components/gettingThere/GettingThereScreen';
