export { TemplateScreen as default } from '@/screens/addPlatform/TemplateScreen';
