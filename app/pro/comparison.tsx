export { ComparisonScreen as default } from '@/screens/pro/ComparisonScreen';
