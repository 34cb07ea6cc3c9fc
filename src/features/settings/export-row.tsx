import { useMutation } from '@tanstack/react-query';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import type { ReactElement } from 'react';

import { ApiError, useApi } from '@/core/api';
import { toPlainDate } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useServices } from '@/core/services';
import { ActionRow, showErrorToast } from '@/ui';

export function ExportRow(): ReactElement {
  const { t } = useTranslation('settings');
  const api = useApi();
  const { files, sharing } = useServices();

  const exportData = useMutation({
    async mutationFn() {
      // A download has no timeout and reports no status, so this call finds an outage or an expired token.
      const user = await api.get('/me');
      // Inside the user's directory, so that a sign-out removes a copy that a crash has left.
      const path = `users/${user.id}/export.zip`;
      const { url, headers } = api.getDownloadSource('/me/export');
      await files.downloadFile(url, headers, path).catch(() => {
        throw new ApiError({ status: null, code: 'export_failed' });
      });
      try {
        const name = `Rudel ${toPlainDate(new Date())}.zip`;
        await sharing.shareFile({ path, name, mimeType: 'application/zip' });
      } finally {
        await files.removePath(path);
      }
    },
    onError: showErrorToast,
  });

  return (
    <ActionRow
      icon={DownloadSimpleIcon}
      tone="activity"
      title={t('export.title')}
      subtitle={t('export.subtitle')}
      isLoading={exportData.isPending}
      onPress={() => exportData.mutate()}
    />
  );
}
