export { DiscountScreen as default } from '@/screens/calculators/DiscountScreen';
