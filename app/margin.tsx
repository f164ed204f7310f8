export { MarginScreen as default } from '@/screens/calculators/OrderScreens';
