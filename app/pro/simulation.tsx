export { SimulationScreen as default } from '@/screens/pro/SimulationScreen';
