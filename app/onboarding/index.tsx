export { Welcome as default } from '@/components/onboarding/Welcome';
