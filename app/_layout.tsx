export { RenderErrorScreen as ErrorBoundary } from '@/screens/root/ErrorScreens';
export { RootNavigator as default } from '@/screens/root/RootNavigator';
