export { MarginCheckScreen as default } from '@/screens/marginCheck/MarginCheckScreen';
