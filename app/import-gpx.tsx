export { ImportGpxScreen as default } from '@/components/gpx/ImportGpxScreen';
