import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useFormat } from './useFormat';
import { useServices } from '../contexts/RuntimeContext';
import type { Esim } from '../types/models';
import type { InstallDetails } from '../utils/installDetails';
import {
  buildInstallDocument,
  renderInstallHtml,
  renderInstallText,
} from '../utils/installDocument';

interface ShareRequest {
  details: InstallDetails;
  fileType: 'pdf' | 'text';
}

/** Opens the share sheet. It needs no network. */
export function useInstallSharing(esim: Esim): UseMutationResult<void, Error, ShareRequest> {
  const { t } = useTranslation();
  const format = useFormat();
  const { sharing } = useServices();
  return useMutation({
    mutationFn: async ({ details, fileType }) => {
      const document = buildInstallDocument(esim, details, t, format);
      if (fileType === 'text') return sharing.shareText(renderInstallText(document));
      const fileName = `Landfall-eSIM-${esim.destination.id}.pdf`;
      return sharing.sharePdf(await renderInstallHtml(document), fileName);
    },
  });
}
