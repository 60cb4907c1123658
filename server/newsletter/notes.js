import { wordsOf } from '@neven/domain/text/fold';
import { loadProducts } from '../catalogue/loadProducts.js';
import { distinct } from '../collections.js';
import { upsertRows } from '../database/upsert.js';

/** The operator's Markdown by language, or null. */
export const loadNotes = async db =>
  (
    await db.query(
      'SELECT json_object_agg(language, markdown) AS notes FROM newsletter_notes',
    )
  ).rows[0].notes;

export const saveNote = (db, language, markdown) =>
  upsertRows(db, 'newsletter_notes', ['language'], [{ language, markdown }]);

export const clearNotes = db => db.query('DELETE FROM newsletter_notes');

const spaced = text => ` ${wordsOf(text).join(' ')} `;

export const medicinesNamedIn = async (db, markdown) => {
  const text = spaced(markdown);
  return distinct(
    (await loadProducts(db)).flatMap(({ name, nameBg }) => [name, nameBg]),
  ).filter(name => text.includes(spaced(name)));
};
