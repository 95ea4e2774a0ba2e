import { Linking } from 'react-native';

import { useLocalizer } from '@/state/appContext';
import { showToast } from '@/state/toastStore';

export function useOpenUrl(): (url: string) => void {
  const { t } = useLocalizer();
  return (url) => {
    Linking.openURL(url).catch(() => showToast({ message: t('common.linkFailed'), isError: true }));
  };
}
