import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { CopyableCode } from './CopyableCode';
import type { Esim } from '../../types/models';
import { findInstallDetails } from '../../utils/installDetails';
import { Card } from '../ui';

const QR_CODE_SIZE = 204;
/** At least the four modules that scanners need, for a symbol of 25 modules or more. */
const QUIET_ZONE = (QR_CODE_SIZE / 25) * 4;

/** Renders nothing for an eSIM without install details. */
export function InstallDetailsCard({ esim }: { esim: Esim }): ReactElement | null {
  const { t } = useTranslation();
  const details = findInstallDetails(esim);
  if (!details) return null;
  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={t('install.qrCode')}
        accessibilityIgnoresInvertColors
        testID="qr-code"
        className="-mt-3 self-center"
      >
        <QRCode value={details.qrPayload} size={QR_CODE_SIZE} quietZone={QUIET_ZONE} />
      </View>
      <View className="-mb-2">
        <CopyableCode code="smdpAddress" value={details.smdpAddress} />
        <CopyableCode code="activationCode" value={details.activationCode} />
        {/* Android's manual entry has a single field, which takes the whole payload. */}
        {Platform.OS === 'android' && <CopyableCode code="qrPayload" value={details.qrPayload} />}
      </View>
    </Card>
  );
}
