export { IdentifyScreen as default } from '@/components/photo/IdentifyScreen';
