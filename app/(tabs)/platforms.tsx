export { PlatformsScreen as default } from '@/screens/platforms/PlatformsScreen';
