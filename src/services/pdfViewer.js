import { defineInterface } from './defineInterface';

/** `<PdfView uri page onLoad onError style />` calls `onLoad(pageCount)`, or `onError` with `pdf_locked` or `pdf_broken`. */
export const implementPdfViewer = defineInterface('PdfViewer', ['PdfView']);
