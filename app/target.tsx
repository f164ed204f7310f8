export { TargetScreen as default } from '@/screens/calculators/TargetScreen';
