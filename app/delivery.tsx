export { DeliveryScreen as default } from '@/screens/calculators/OrderScreens';
