export { CostScreen as default } from '@/screens/recipes/CostScreen';
