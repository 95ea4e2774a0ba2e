export { StructuresScreen as default } from '@/screens/structures/StructuresScreen';
