export { SuggestLoopScreen as default } from '@/components/loops/SuggestLoopScreen';
