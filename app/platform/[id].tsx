export { PlatformEditorScreen as default } from '@/screens/platformEditor/PlatformEditorScreen';
