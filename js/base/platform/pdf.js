import {sanitizeFileName} from './fileName';

const PAGE_MARGIN_POINTS = 36;

/** HTML printing on react-native-html-to-pdf. */
export function createPdf({generatePDF}) {
  return {
    /** Returns a file URL in the default directory, the only one that the share sheet can read on Android. */
    async create({html, fileName}) {
      const {filePath} = await generatePDF({
        html,
        fileName: sanitizeFileName(fileName),
        // iOS takes its page margins from this option, in points, and Android from the document's CSS.
        padding: PAGE_MARGIN_POINTS,
        bgColor: '#FFFFFF',
        shouldPrintBackgrounds: true,
      });
      return `file://${filePath}`;
    },
  };
}
