const createNode = () => ({ children: new Map(), value: null });

/** Terms and their values, found exactly, by prefix or within a number of edits. */
export const createTrie = entries => {
  const root = createNode();
  for (const [term, value] of entries) {
    let node = root;
    for (const letter of term) {
      if (!node.children.has(letter)) {
        node.children.set(letter, createNode());
      }
      node = node.children.get(letter);
    }
    node.value = value;
  }

  /** The nodes that `word` reaches, each with the fewest edits that it takes. */
  const reach = (word, editLimit) => {
    const editsByNode = new Map();
    const walk = (node, at, edits) => {
      if (at === word.length && !(editsByNode.get(node) <= edits)) {
        editsByNode.set(node, edits);
      }
      const next = node.children.get(word[at]);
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
      const swapped = node.children.get(word[at + 1])?.children.get(word[at]);
      if (swapped) {
        walk(swapped, at + 2, edits + 1);
      }
    };
    walk(root, 0, 0);
    return editsByNode;
  };

  /** Calls `visit(value, edits, isWhole)` for each term that `word` is, or opens with at most `prefixEdits` edits. */
  const find = (word, { edits: editLimit, prefixEdits }, visit) => {
    for (const [node, edits] of reach(word, editLimit)) {
      if (node.value) {
        visit(node.value, edits, true);
      }
      const below = edits <= prefixEdits ? [...node.children.values()] : [];
      while (below.length > 0) {
        const { value, children } = below.pop();
        if (value) {
          visit(value, edits, false);
        }
        children.forEach(child => below.push(child));
      }
    }
  };
  return { find };
};
