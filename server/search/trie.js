/**
 * Terms and their postings, found exactly, by prefix or within a number of edits. The postings
 * lie in the terms' order, so all that start with one prefix are one stretch of `postings`.
 */
export const createTrie = postingsByTerm => {
  const postings = [];
  const createNode = () => ({
    children: new Map(),
    start: postings.length,
    ownEnd: postings.length,
    end: postings.length,
  });
  const root = createNode();
  for (const term of [...postingsByTerm.keys()].sort()) {
    const own = postingsByTerm.get(term);
    let node = root;
    for (let at = 0; at < term.length; at += 1) {
      const letter = term.charCodeAt(at);
      if (!node.children.has(letter)) {
        node.children.set(letter, createNode());
      }
      node = node.children.get(letter);
      node.end = postings.length + own.length;
    }
    node.ownEnd = node.end;
    own.forEach(posting => postings.push(posting));
  }

  /** The nodes that `word` reaches, each with the fewest edits that it takes. */
  const reach = (word, editLimit) => {
    const editsByNode = new Map();
    const step = (node, at) =>
      at < word.length ? node?.children.get(word.charCodeAt(at)) : undefined;
    const walk = (node, at, edits) => {
      if (at === word.length && !(editsByNode.get(node) <= edits)) {
        editsByNode.set(node, edits);
      }
      const next = step(node, at);
      if (next) {
        walk(next, at + 1, edits);
      }
      if (edits === editLimit) {
        return;
      }
      for (const child of node.children.values()) {
        walk(child, at, edits + 1);
        if (at < word.length && child !== next) {
          walk(child, at + 1, edits + 1);
        }
      }
      if (at < word.length) {
        walk(node, at + 1, edits + 1);
      }
      const swapped = step(step(node, at + 1), at);
      if (swapped) {
        walk(swapped, at + 2, edits + 1);
      }
    };
    walk(root, 0, 0);
    return editsByNode;
  };

  return { postings: Int32Array.from(postings), reach };
};
