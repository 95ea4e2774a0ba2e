export { SavedCalculationScreen as default } from '@/screens/savedCalculation/SavedCalculationScreen';
