export { SideBySideScreen as default } from '@/screens/sideBySide/SideBySideScreen';
