import {sanitizeFileName} from './fileName';

/** HTML printing on react-native-html-to-pdf. */
export function createPdf({generatePDF}) {
  return {
    /** Returns a file URL in the default directory, the only one that the share sheet can read on Android. */
    async create({html, fileName}) {
      const {filePath} = await generatePDF({
        html,
        fileName: sanitizeFileName(fileName),
        bgColor: '#FFFFFF',
        shouldPrintBackgrounds: true,
      });
      return `file://${filePath}`;
    },
  };
}
