export { MeasureScreen as default } from '@/components/photo/MeasureScreen';
