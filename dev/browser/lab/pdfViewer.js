import { useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView } from 'react-native';
import once from 'lodash/once';
import { implementPdfViewer } from '../../../src/services/pdfViewer';

const download = async path =>
  URL.createObjectURL(await (await fetch(path)).blob());

// At once, since a phone has its viewer offline too.
const downloads = Promise.all(
  ['/pdf.mjs', '/pdf.worker.mjs'].map(download),
).catch(() => []);

// Through a script tag, since Metro can't bundle pdf.js.
const loadPdfJs = once(async () => {
  const [src, workerSrc] = await downloads;
  await new Promise((onload, onerror) => {
    document.head.append(
      Object.assign(document.createElement('script'), {
        type: 'module',
        src,
        onload,
        onerror,
      }),
    );
  });
  window.pdfjsLib.GlobalWorkerOptions.workerSrc = workerSrc;
  return window.pdfjsLib;
});

const drawPage = async page => {
  const viewport = page.getViewport({ scale: 2 });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: viewport.width,
    height: viewport.height,
    style: 'display: block; width: 100%; margin-bottom: 8px',
  });
  await page.render({ canvas, viewport }).promise;
  return canvas;
};

const PdfView = ({ uri, page = 1, onLoad, onError, style }) => {
  const scroller = useRef(null);
  const reportLoad = useEffectEvent(pageCount => onLoad?.(pageCount));
  const reportError = useEffectEvent(({ name }) =>
    onError?.(name === 'PasswordException' ? 'pdf_locked' : 'pdf_broken'),
  );

  useEffect(() => {
    const pages = scroller.current.getInnerViewNode();
    const opening = loadPdfJs().then(pdfJs => pdfJs.getDocument(uri));
    let isShown = true;
    const show = async () => {
      const pdf = await (await opening).promise;
      reportLoad(pdf.numPages);
      for (let number = 1; number <= pdf.numPages && isShown; number += 1) {
        pages.append(await drawPage(await pdf.getPage(number)));
      }
      scroller.current?.scrollTo({
        y: pages.children[page - 1]?.offsetTop,
        animated: false,
      });
    };
    show().catch(error => isShown && reportError(error));
    return () => {
      isShown = false;
      pages.replaceChildren();
      opening.then(task => task.destroy()).catch(() => {});
    };
  }, [uri, page]);

  return <ScrollView ref={scroller} tabIndex={0} style={style} />;
};

export const pdfViewer = implementPdfViewer({ PdfView });
