export { PickWaypointScreen as default } from '@/components/measure/PickWaypointScreen';
