export { IngredientsScreen as default } from '@/screens/recipes/IngredientsScreen';
