const NONE = -1;

/** The nodes level by level, so that each one's children lie together. A node covers the sorted terms `from` to `to`. */
const listNodes = terms => {
  const nodes = [{ letter: 0, depth: 0, from: 0, to: terms.length }];
  for (const node of nodes) {
    const { depth, from, to } = node;
    node.firstChild = nodes.length;
    node.ownTo = terms[from]?.length === depth ? from + 1 : from;
    for (let at = node.ownTo; at < to; at += 1) {
      const letter = terms[at].charCodeAt(depth);
      if (at === node.ownTo || nodes.at(-1).letter !== letter) {
        nodes.push({ letter, depth: depth + 1, from: at, to: at });
      }
      nodes.at(-1).to += 1;
    }
  }
  return nodes;
};

/**
 * Terms and their postings, found exactly, by prefix or within a number of edits. The postings
 * lie in the terms' order, so all that start with one prefix are one stretch of `postings`.
 */
export const createTrie = postingsByTerm => {
  const terms = [...postingsByTerm.keys()].sort();
  const lists = terms.map(term => postingsByTerm.get(term));
  const offsets = [0];
  lists.forEach(list => offsets.push(offsets.at(-1) + list.length));
  const nodes = listNodes(terms);
  const [letters, firstChildren, starts, ownEnds, ends] = [
    nodes.map(node => node.letter),
    [...nodes.map(node => node.firstChild), nodes.length],
    nodes.map(node => offsets[node.from]),
    nodes.map(node => offsets[node.ownTo]),
    nodes.map(node => offsets[node.to]),
  ].map(values => Int32Array.from(values));

  const childOf = (node, letter) => {
    const last = firstChildren[node + 1];
    for (let child = firstChildren[node]; child < last; child += 1) {
      if (letters[child] === letter) {
        return child;
      }
    }
    return NONE;
  };

  const walk = (word, at, node, editsLeft, reached) => {
    const isOver = at === word.length;
    const next = isOver ? NONE : childOf(node, word.charCodeAt(at));
    if (isOver && !(reached.get(node) >= editsLeft)) {
      reached.set(node, editsLeft);
    }
    if (next !== NONE) {
      walk(word, at + 1, next, editsLeft, reached);
    }
    if (editsLeft === 0) {
      return;
    }
    const after = at + 1 < word.length ? word.charCodeAt(at + 1) : NONE;
    for (
      let child = firstChildren[node];
      child < firstChildren[node + 1];
      child += 1
    ) {
      // A letter that was left out, one that was mistyped, and two that were swapped.
      walk(word, at, child, editsLeft - 1, reached);
      if (!isOver && child !== next) {
        walk(word, at + 1, child, editsLeft - 1, reached);
      }
      const swapped =
        letters[child] === after ? childOf(child, word.charCodeAt(at)) : NONE;
      if (swapped !== NONE) {
        walk(word, at + 2, swapped, editsLeft - 1, reached);
      }
    }
    if (!isOver) {
      walk(word, at + 1, node, editsLeft - 1, reached);
    }
  };

  return {
    postings: Int32Array.from(lists.flat()),
    /** Calls `visit(edits, start, ownEnd, end)` for each prefix near `word`. Its own postings come before longer terms'. */
    find: (word, editLimit, visit) => {
      const reached = new Map();
      walk(word, 0, 0, editLimit, reached);
      reached.forEach((editsLeft, node) =>
        visit(editLimit - editsLeft, starts[node], ownEnds[node], ends[node]),
      );
    },
  };
};
