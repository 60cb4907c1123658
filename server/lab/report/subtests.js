import { textOf } from './lines.js';
import { isWholeName, namesMarker } from './names.js';

// In type sizes.
const INDENT = 0.4;
const DEEPEST_INDENT = 4;

const isUnder = (parent, { name: [first], line }) => {
  const { x0, text } = first ?? line;
  const indent = (x0 - parent.line.x0) / line.size;
  return (
    indent < DEEPEST_INDENT && (indent > INDENT || /^[-•·\p{Ll}]/u.test(text))
  );
};

const nameUnder = (parent, { name, line }) => {
  const full = [...parent.name, ...name];
  const isNamed =
    name.length > 0
      ? !namesMarker(textOf(name)) && isWholeName(textOf(full))
      : line.pieces[0].kind === 'unit';
  return isNamed ? full : name;
};

/** Under a line that says only `Билирубин`, an indented `директен` is direct bilirubin. */
export const withParentNames = lines => {
  const parents = new Set();
  let parent;
  return lines
    .map(own => {
      if (!parent || !own.value || !isUnder(parent, own)) {
        if (own.name.length > 0 || own.value) {
          parent = own.line.pieces.length === 1 && own.name[0]?.isName && own;
        }
        return own;
      }
      const name = nameUnder(parent, own);
      if (name !== own.name) {
        parents.add(parent);
      }
      return { ...own, name };
    })
    .filter(own => !parents.has(own));
};
