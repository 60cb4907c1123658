import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import once from 'lodash/once';
import { implementPdfViewer } from '../../../src/services/pdfViewer';

const STILL = { overflow: 'hidden' };
const SCROLLS = { overflow: 'auto' };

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
  });
  await page.render({ canvas, viewport }).promise;
  const image = Object.assign(new Image(), {
    src: canvas.toDataURL(),
    alt: '',
    style: 'width: 100%; margin-bottom: 8px; cursor: zoom-in',
    onclick: () => {
      image.style.width = image.style.width === '100%' ? '250%' : '100%';
    },
  });
  await image.decode();
  return image;
};

/** With no `page` to open at, it is a still preview. */
const PdfView = ({ uri, page, onLoad, onError, style }) => {
  const scroller = useRef(null);
  const reportLoad = useEffectEvent(pageCount => onLoad?.(pageCount));
  const reportError = useEffectEvent(({ name }) =>
    onError?.(name === 'PasswordException' ? 'pdf_locked' : 'pdf_broken'),
  );

  useEffect(() => {
    const pages = scroller.current;
    const opening = loadPdfJs().then(pdfJs => pdfJs.getDocument(uri));
    let isShown = true;
    const show = async () => {
      const pdf = await (await opening).promise;
      reportLoad(pdf.numPages);
      for (let number = 1; number <= pdf.numPages && isShown; number += 1) {
        pages.append(await drawPage(await pdf.getPage(number)));
      }
      pages.scrollTo({ top: pages.children[page - 1]?.offsetTop });
    };
    show().catch(error => isShown && reportError(error));
    return () => {
      isShown = false;
      pages.replaceChildren();
      opening.then(task => task.destroy()).catch(() => {});
    };
  }, [uri, page]);

  return (
    <View
      ref={scroller}
      tabIndex={page ? 0 : undefined}
      style={[style, page ? SCROLLS : STILL]}
    />
  );
};

export const pdfViewer = implementPdfViewer({ PdfView });
