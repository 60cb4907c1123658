import { A4, widthOf } from './paper.js';

const MARGIN = 40;
const PADDING = 4;
const LEADING = 1.2;

const wrap = (text, width, style) =>
  text.split('\n').flatMap(paragraph =>
    paragraph.split(' ').reduce((lines, word) => {
      const longer = `${lines.at(-1)} ${word}`;
      return lines.length > 0 && widthOf(longer, style) <= width
        ? [...lines.slice(0, -1), longer]
        : [...lines, word];
    }, []),
  );

const createPen = (layout, { letterhead, footer }) => {
  const size = layout.landscape ? { width: A4.height, height: A4.width } : A4;
  const type = { font: layout.font, size: layout.size };
  const pen = { sheets: [], y: 0, type, width: size.width - 2 * MARGIN };
  pen.mark = mark => pen.sheets.at(-1).marks.push(mark);
  pen.write = (text, x, y, style) =>
    text && pen.mark({ ...type, ...style, text, x, y: y + layout.size });
  pen.newSheet = () => {
    pen.sheets.push({ ...size, marks: [] });
    pen.write(footer, MARGIN, size.height - MARGIN);
    pen.y = MARGIN;
    letterhead.forEach((cells, i) => {
      const style = i === 0 && { bold: true, size: layout.size * 1.3 };
      cells.forEach((text, c) =>
        pen.write(text, MARGIN + (pen.width * c) / cells.length, pen.y, style),
      );
      pen.y += layout.size * 1.7;
    });
    pen.y += layout.size;
  };
  pen.isFull = () => pen.y > size.height * (layout.fill ?? 0.86);
  pen.newSheet();
  return pen;
};

const setRow = (pen, layout, cells, { left, width, style, shade }) => {
  const { columns, size, spacing = 0.5, rules, align = 0 } = layout;
  const total = columns.reduce((sum, [, share]) => sum + share, 0);
  const widths = columns.map(([, share]) => (width * share) / total);
  const texts = columns.map(([key], c) =>
    ['name', 'range', 'rangeUnit'].includes(key) || style
      ? wrap(cells[key] ?? '', widths[c] - 2 * PADDING, {
          ...pen.type,
          ...style,
        })
      : [cells[key] ?? ''],
  );
  const lineCount = Math.max(...texts.map(lines => lines.length));
  const height = size * (lineCount * LEADING + spacing);
  const { y } = pen;
  if (shade) {
    pen.mark({ x: left, y, width, height, colour: shade });
  }
  if (rules) {
    pen.mark({ x: left, y: y + height, width, height: 0.5, colour: '#666' });
  }
  let x = left;
  columns.forEach(([key, , side = 0], c) => {
    const own = { bold: key === 'value' && Boolean(cells.flag), ...style };
    const top =
      y +
      size * (spacing / 2 + align * (lineCount - texts[c].length) * LEADING);
    texts[c].forEach((text, i) => {
      const room =
        widths[c] - 2 * PADDING - widthOf(text, { ...pen.type, ...own });
      pen.write(
        text,
        x + PADDING + side * room,
        top + i * size * LEADING - size * 0.05,
        own,
      );
    });
    if (rules === 'grid') {
      pen.mark({ x, y, width: 0.5, height, colour: '#333' });
    }
    x += widths[c];
  });
  pen.y += height;
};

const setTable = (pen, layout, { titles, rows }, place) => {
  const style = { bold: true, ...(layout.banner && { colour: '#fff' }) };
  const setTitles = () =>
    titles &&
    setRow(pen, layout, titles, { ...place, style, shade: layout.banner });
  setTitles();
  rows.forEach((row, i) => {
    if (pen.isFull()) {
      pen.newSheet();
      if (!layout.titlesOnce) {
        setTitles();
      }
    }
    if (row.heading) {
      pen.write(row.heading, place.left + PADDING, pen.y + layout.size * 0.4, {
        bold: true,
      });
      pen.y += layout.size * 1.9;
    } else {
      setRow(pen, layout, row, {
        ...place,
        shade: i % 2 === 1 && layout.stripes,
      });
    }
  });
};

/** Sets `{letterhead, footer}` with a table's `{titles, rows}`, or with `paragraphs`, on as many sheets as it takes. */
export const typeset = (layout, content) => {
  const pen = createPen(layout, content);
  if (content.paragraphs) {
    for (const line of wrap(
      content.paragraphs.join('\n'),
      pen.width,
      pen.type,
    )) {
      pen.write(line, MARGIN, pen.y);
      pen.y += layout.size * 1.4;
    }
    return pen.sheets;
  }
  const tables = layout.sideBySide ? 2 : 1;
  const [top, length] = [pen.y, Math.ceil(content.rows.length / tables)];
  for (let i = 0; i < tables; i++) {
    pen.y = top;
    setTable(
      pen,
      layout,
      { ...content, rows: content.rows.slice(i * length, (i + 1) * length) },
      {
        left: MARGIN + (i * pen.width) / tables,
        width: pen.width / tables - 8,
      },
    );
  }
  return pen.sheets;
};
