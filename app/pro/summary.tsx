export { SummaryScreen as default } from '@/screens/pro/SummaryScreen';
