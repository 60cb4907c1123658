import Pdf from 'react-native-pdf';
import { implementPdfViewer } from '../../src/services/pdfViewer';

const FIT_WIDTH = 0;

const PdfView = ({ uri, page = 1, onLoad, onError, style }) => (
  <Pdf
    source={{ uri }}
    page={page}
    fitPolicy={FIT_WIDTH}
    maxScale={5}
    onLoadComplete={pageCount => onLoad?.(pageCount)}
    onError={({ message }) =>
      onError?.(/password/i.test(message) ? 'pdf_locked' : 'pdf_broken')
    }
    style={style}
  />
);

export const pdfViewer = implementPdfViewer({ PdfView });
