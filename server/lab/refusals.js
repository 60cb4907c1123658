import { MOST_FILE_MB, MOST_PAGES } from '@neven/domain/lab/limits';
import { Refusal } from '../refusal.js';

export const MOST_MEGAPIXELS = 52;

const REFUSALS = {
  no_pages: [400, `Send one PDF, or up to ${MOST_PAGES} page images.`],
  mixed_files: [400, 'Send a PDF by itself, without other files.'],
  bad_request: [400, 'The upload is not valid multipart/form-data.'],
  too_many_pages: [413, `A report may have at most ${MOST_PAGES} pages.`],
  file_too_large: [
    413,
    `File # is over ${MOST_FILE_MB} MB. Send a smaller one.`,
  ],
  image_too_large: [
    413,
    `Page # has over ${MOST_MEGAPIXELS} megapixels. Send a smaller image.`,
  ],
  unsupported_type: [415, 'File # is not a PDF, JPEG, PNG or WebP.'],
  pdf_locked: [
    422,
    'The PDF needs a password. Send an unlocked copy, or photos of its pages.',
  ],
  pdf_broken: [
    422,
    'The PDF is damaged. Download it again, or send photos of its pages.',
  ],
  image_broken: [422, 'The image of page # is damaged. Photograph it again.'],
  page_unreadable: [
    422,
    'Page # is not clear enough to read. Photograph it again from above, closer and in good light.',
  ],
  not_a_report: [
    422,
    'Page # shows no lab results. Remove it, or photograph the whole table of results.',
  ],
  busy: [503, 'Many reports are being read. Try again shortly.'],
  reader_failed: [503, 'The report could not be read just now. Try again.'],
  timeout: [504, 'Reading the report took too long. Try again.'],
};

export const REFUSAL_CODES = Object.keys(REFUSALS);

/** `page` counts from 1. */
export const refuse = (code, page) => {
  const [statusCode, message] = REFUSALS[code];
  return Object.assign(
    new Refusal(code, message.replace('#', page), statusCode),
    { page },
  );
};

export const bodyOf = ({ code, message, page }) => ({ code, message, page });
