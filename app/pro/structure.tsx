export { StructureScreen as default } from '@/screens/pro/StructureScreen';
