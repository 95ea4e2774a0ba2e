export { DeleteDataScreen as default } from '@/screens/deleteData/DeleteDataScreen';
