import { overlap, runsOf } from '../numbers.js';
import { describeLine } from './describeLine.js';
import { lineOf, linesOf } from './lines.js';
import { FILLERS, keyWordsOf } from './nameIndex.js';
import { isHeading } from './sections.js';

// In type sizes.
const ALIGNED = 1;
const FARTHEST_RESULT = 3.2;

const isFigure = ({ kind }) => kind === 'number' || kind === 'bound';

const holdsMeasure = pieces =>
  ['number', 'unit', 'range'].every(own =>
    pieces.some(({ kind }) => kind === own),
  );

/** A name, known or not, between two results that each have a unit and a range. */
const secondRowIn = ({ pieces }) =>
  pieces[0]?.kind === 'text' &&
  pieces.findLast(
    ({ kind, text }, i) =>
      kind === 'text' &&
      holdsMeasure(pieces.slice(0, i)) &&
      holdsMeasure(pieces.slice(i)) &&
      !keyWordsOf(text).every(word => FILLERS.has(word)),
  );

/** The names that have results of their own, and stand beyond another name's result. */
const secondNamesIn = lines => {
  const pieces = lines.flatMap(line =>
    line.pieces.map(piece => ({ ...piece, line })),
  );
  const figures = pieces.filter(isFigure);
  const names = pieces
    .filter(({ isName }) => isName)
    .map(name => ({
      ...name,
      result: figures.find(
        ({ x0, line: { y, size } }) =>
          x0 > name.x0 - ALIGNED * size &&
          y >= name.line.y &&
          y - name.line.y < FARTHEST_RESULT * size,
      ),
    }))
    .filter(({ result }) => result);
  const isBeyond = (name, other) =>
    Math.abs(other.line.y - name.line.y) < FARTHEST_RESULT * name.line.size &&
    Math.max(other.x1, other.result.x1) < name.x0;
  return [
    ...names.filter(name => names.some(other => isBeyond(name, other))),
    ...lines.flatMap(line => {
      const second = secondRowIn(line);
      return second ? { ...second, line, isSure: true } : [];
    }),
  ];
};

const startsLane = names =>
  names.some(name => name.isSure || overlap(name, name.result) > 0) ||
  new Set(
    names
      .filter(({ result }) => result.kind === 'number')
      .map(({ text }) => text),
  ).size > 1;

/** One stray name among a table's ranges starts no lane. */
const namesMostRows = (band, edge) => {
  const count = test =>
    band.filter(({ pieces }) =>
      pieces.some(piece => piece.x0 >= edge && test(piece)),
    ).length;
  return (
    count(({ kind }) => kind === 'text') * 4 >=
    count(piece => isFigure(piece) || piece.kind === 'range')
  );
};

/** Each band with the places at which a second table, or a column of tiles, starts in it. */
const withEdges = bands => {
  const seconds = bands.map(secondNamesIn);
  const starts = runsOf(
    seconds.flat().sort((a, b) => a.x0 - b.x0),
    (run, { x0, line }) => x0 - run.at(-1).x0 < 2 * ALIGNED * line.size,
  ).filter(startsLane);
  return bands.map((band, i) => ({
    band,
    edges: starts
      .filter(names => names.some(name => seconds[i].includes(name)))
      .map(([{ x0, line }]) => x0 - line.size / 2)
      .filter(edge => namesMostRows(band, edge)),
  }));
};

const split = (lines, edges) => {
  const words = lines.flatMap(line => line.words);
  return [-Infinity, ...edges].map((edge, i) =>
    linesOf(
      words.filter(({ x0 }) => x0 >= edge && x0 < (edges[i] ?? Infinity)),
    ).map(describeLine),
  );
};

/**
 * Cuts lines into stretches that are each read from top to bottom, so that tables side by side
 * come one after the other. A heading with nothing beside it holds for all that stand below it.
 */
export const lanesOf = lines => {
  const standsAlone = line =>
    lines.every(
      other => other === line || Math.abs(other.y - line.y) > line.size,
    );
  const titlesLanes = ({ cells, pieces }) =>
    cells.length > 1 &&
    !pieces.some(isFigure) &&
    cells.some(({ words }) => isHeading(lineOf(words)));
  const bands = runsOf(
    lines,
    (band, line) =>
      titlesLanes(band.at(-1)) ||
      !((line.header || isHeading(line)) && standsAlone(line)),
  );
  return runsOf(
    withEdges(bands),
    ([first], { edges }) => first.edges.length + edges.length === 0,
  )
    .flatMap(run => {
      const [{ edges }] = run;
      const own = run.flatMap(({ band }) => band);
      return edges.length > 0 ? split(own, edges) : [own];
    })
    .filter(lane => lane.length > 0);
};
