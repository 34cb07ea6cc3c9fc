import { useMutation } from '@tanstack/react-query';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import type { ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { useServices } from '@/core/services';
import { useDogPhoto, type Dog } from '@/core/sync';
import { Button, showToast, type ButtonProps } from '@/ui';

interface SharePdfButtonProps extends Partial<
  Pick<ButtonProps, 'label' | 'variant' | 'isLoading' | 'isDisabled'>
> {
  dog: Dog;
  /** The file is named "<title> <dog>.pdf". */
  title: string;
  renderPdf: (photoBase64: string | null) => string;
}

export function SharePdfButton({
  dog,
  title,
  renderPdf,
  isLoading,
  ...buttonProps
}: SharePdfButtonProps): ReactElement {
  const { t } = useTranslation('clinicPass');
  const { files, sharing } = useServices();
  const photo = useDogPhoto(dog);
  const share = useMutation({
    mutationFn: async () => {
      const photoBase64 = photo && (await files.readBase64(photo.path));
      await sharing.sharePdf(renderPdf(photoBase64), `${title} ${dog.name}.pdf`);
    },
    onError: () => showToast({ kind: 'error', message: t('shareFailed') }),
  });
  return (
    <Button
      icon={ExportIcon}
      label={t('sharePdf')}
      isLoading={isLoading || share.isPending}
      {...buttonProps}
      onPress={() => share.mutate()}
    />
  );
}
