import { textOf } from './lines.js';
import { isWholeName, namesMarker } from './names.js';

// In type sizes.
const INDENT = 0.4;

const isIndented = ({ name: [first], line }, parent) =>
  (first ?? line).x0 - parent.x0 > INDENT * line.size ||
  /^[-•·]/.test(line.text);

/** Under a line that says only `Билирубин`, an indented `директен` is direct bilirubin. */
export const withParentNames = rows => {
  let parent;
  return rows.map(row => {
    const [first] = row.name;
    if (!parent || !row.value || !isIndented(row, parent)) {
      const standsAlone =
        !row.value || !row.line.words.includes(first?.words?.[0]);
      parent = first?.isName && standsAlone ? first : undefined;
      return row;
    }
    const name = [parent, ...row.name];
    const isNamed = first
      ? !namesMarker(textOf(row.name)) && isWholeName(textOf(name))
      : row.line.pieces[0].kind === 'unit';
    return isNamed ? { ...row, name } : row;
  });
};
