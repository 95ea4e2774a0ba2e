export { SavedComparisonScreen as default } from '@/screens/compare/SavedComparisonScreen';
