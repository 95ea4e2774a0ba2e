export { AddPlatformScreen as default } from '@/screens/addPlatform/AddPlatformScreen';
