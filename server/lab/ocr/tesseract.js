import bulgarian from '@tesseract.js-data/bul';
import { OEM, PSM, createWorker } from 'tesseract.js';

const toPgm = ({ data, width, height }) =>
  Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), data]);

/** Tesseract, which reads Bulgarian words well and numbers badly. */
export const startTesseract = async () => {
  const worker = await createWorker(bulgarian.code, OEM.LSTM_ONLY, {
    langPath: bulgarian.langPath,
    cacheMethod: 'none',
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.RAW_LINE,
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
    debug_file: '/dev/null',
  });
  return {
    /** A strip's words as `{text, confidence, x0, x1}`. */
    read: async strip => {
      const { data } = await worker.recognize(
        toPgm(strip),
        {},
        { text: false, blocks: true },
      );
      const placed = ({ text, confidence, bbox: { x0, x1 } }) => ({
        text,
        confidence: confidence / 100,
        x0,
        x1,
      });
      return (data.blocks ?? [])
        .flatMap(({ paragraphs }) => paragraphs)
        .flatMap(({ lines }) => lines)
        .flatMap(({ words }) => words)
        .map(placed);
    },
    stop: () => worker.terminate(),
  };
};
