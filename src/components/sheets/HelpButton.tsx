import { useState } from 'react';

import type { help } from '@/i18n/locales/en/help';
import { useLocalizer } from '@/state/appContext';

import { IconButton } from '../controls/IconButton';
import { Card } from '../layout/Card';
import { Text } from '../text/Text';

import { Sheet } from './Sheet';

export function HelpButton({ topics }: { topics: readonly (keyof typeof help)[] }) {
  const { t } = useLocalizer();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="help-circle-outline"
        label={t('common.help')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('common.help')} onClose={() => setIsOpen(false)}>
          {topics.map((topic) => (
            <Card key={topic}>
              <Text role="heading" aria-level={2} variant="title">
                {t(`help.${topic}.title`)}
              </Text>
              <Text>{t(`help.${topic}.body`)}</Text>
            </Card>
          ))}
        </Sheet>
      )}
    </>
  );
}
