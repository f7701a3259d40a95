import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingGateway } from './types';

/** A4 in points. */
const PAGE_SIZE = { width: 595, height: 842 };
const RESERVED_CHARACTERS = /[/\\:*?"<>|#%]/g;

export const systemSharing: SharingGateway = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async sharePdf(html, fileName) {
    const { uri } = await Print.printToFileAsync({ html, ...PAGE_SIZE });
    const file = new File(Paths.cache, fileName.replace(RESERVED_CHARACTERS, '-'));
    await new File(uri).move(file, { overwrite: true });
    await Sharing.shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
