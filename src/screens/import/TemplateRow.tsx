import { useMutation } from '@tanstack/react-query';

import { ListRow } from '@/components/controls/ListRow';
import { createImportTemplate } from '@/reports/importTemplate';
import { reportError } from '@/services/crashReporter';
import { useLocalizer, useServices } from '@/state/appContext';
import { showToast } from '@/state/toastStore';

export function TemplateRow() {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { files, crashReporter } = useServices();
  const { mutate, isPending } = useMutation({
    networkMode: 'always',
    mutationFn: async () => files.shareFile(await createImportTemplate(localizer)),
    onError: (error) => {
      reportError(crashReporter, 'export', error);
      showToast({ message: t('catalog.template.failed'), isError: true });
    },
  });

  function shareTemplate() {
    if (!isPending) mutate();
  }

  return (
    <ListRow
      icon="share-outline"
      title={t('catalog.start.template')}
      subtitle={t('catalog.start.templateDetail')}
      onPress={shareTemplate}
    />
  );
}
