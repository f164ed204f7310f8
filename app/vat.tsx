export { VatScreen as default } from '@/screens/calculators/VatScreen';
