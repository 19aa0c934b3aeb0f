export { LureKey as default } from '@/components/lures/LureKey';
