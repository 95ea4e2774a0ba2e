export { StructureEditorScreen as default } from '@/screens/structureEditor/StructureEditorScreen';
