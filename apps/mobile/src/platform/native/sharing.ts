import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { SharingAdapter } from '../system';

/** iOS rejects when the user closes the print dialog. */
function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export function createSharingAdapter(): SharingAdapter {
  // The receiving app can read a file after the share sheet closes, so it stays until next launch.
  const exportDirectory = new Directory(Paths.cache, 'exports');
  if (exportDirectory.exists) {
    exportDirectory.delete();
  }

  return {
    copyText: async (text) => {
      await setStringAsync(text);
    },

    shareJsonFile: async (fileName, json) => {
      const file = new File(exportDirectory, fileName);
      file.create({ intermediates: true, overwrite: true });
      file.write(json);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },

    shareDocument: async (html) => {
      const { uri } = await printToFileAsync({ html });
      await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },

    printDocument: async (html) => {
      try {
        await printAsync({ html });
      } catch (error) {
        if (!isPrintCancellation(error)) {
          throw error;
        }
      }
    },
  };
}
