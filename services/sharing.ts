import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingGateway } from './types';

/** A4 in points. */
const PAGE_SIZE = { width: 595, height: 842 };
const RESERVED_CHARACTERS = /[/\\:*?"<>|#%]/g;

const PRINT_FONTS = { Onest_400Regular, Onest_600SemiBold };

async function buildFontFace([family, assetId]: [string, number]): Promise<string> {
  const { localUri } = await Asset.fromModule(assetId).downloadAsync();
  const source = `url(data:font/ttf;base64,${await new File(localUri!).base64()})`;
  return `@font-face { font-family: ${family}; font-display: swap; src: ${source}; }`;
}

/** The web view that prints can read neither the app's loaded fonts nor its files. */
async function embedFonts(html: string): Promise<string> {
  const fontFaces = await Promise.all(Object.entries(PRINT_FONTS).map(buildFontFace));
  return html.replace('</head>', `<style>${fontFaces.join('')}</style></head>`);
}

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export const systemSharing: SharingGateway = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async sharePdf(html, fileName) {
    const { uri } = await Print.printToFileAsync({ html: await embedFonts(html), ...PAGE_SIZE });
    const directory = getSharedDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName.replace(RESERVED_CHARACTERS, '-'));
    await new File(uri).move(file, { overwrite: true });
    await Sharing.shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
