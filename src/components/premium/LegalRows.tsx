import { useLocalizer } from '@/state/appContext';

import { ListRow } from '../controls/ListRow';
import { useOpenUrl } from '../controls/useOpenUrl';
import { SeparatedRows } from '../layout/Card';

const LEGAL_PAGES = [
  { path: 'privacy', icon: 'shield-checkmark-outline' },
  { path: 'terms', icon: 'document-text-outline' },
] as const;

/** Links to the legal pages that the backend serves. It belongs in a RowGroup. */
export function LegalRows({ backendUrl }: { backendUrl: string }) {
  const { t, language } = useLocalizer();
  const openUrl = useOpenUrl();
  return (
    <SeparatedRows>
      {LEGAL_PAGES.map(({ path, icon }) => (
        <ListRow
          key={path}
          icon={icon}
          title={t(`premium.about.${path}`)}
          onPress={() => openUrl(`${backendUrl}/${path}?lang=${language}`)}
        />
      ))}
    </SeparatedRows>
  );
}
