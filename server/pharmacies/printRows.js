/** Prints one JSON object a line, or else the tab-separated lines that `linesOf` gives as cells. */
export const printRows = (rows, { json }, linesOf) => {
  for (const row of rows) {
    console.log(
      json
        ? JSON.stringify(row)
        : linesOf(row)
            .map(cells => cells.join('\t'))
            .join('\n'),
    );
  }
};
