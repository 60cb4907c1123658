// A column is `[field, width, alignment]`, where 0 is left and 1 is right.
// `align` is the same for cells beside a wrapped one: 0 is top and 1 is bottom.
const columns = text =>
  text.split(', ').map(column => {
    const [field, ...figures] = column.split(' ');
    return [field, ...figures.map(Number)];
  });

/** The reader was developed against these. */
export const TUNING_LAYOUTS = {
  ruled: {
    font: 'Arimo',
    size: 9,
    rules: 'rows',
    columns: columns('name 40, flag 4, value 11, unit 12, range 20, method 14'),
    names: 'bg/short',
    units: 'lower',
    ranges: 'signs',
  },
  striped: {
    font: 'Lato',
    size: 9.5,
    stripes: '#e4e4e4',
    columns: columns('name 42, flag 7, value 11 1, unit 13, range 27'),
    names: 'short ( bg )',
    flags: 'arrows',
    ranges: 'words',
    align: 0.5,
  },
  numbered: {
    font: 'Tinos',
    size: 11,
    rules: 'grid',
    columns: columns(
      'index 6, name 30, material 12, value 13 0.5, unit 13 0.5, range 22 0.5, flag 7',
    ),
    names: 'bg',
    comma: true,
    units: 'powers',
    ranges: 'bySex',
    align: 0.5,
  },
  rangeFirst: {
    font: 'DejaVuSans',
    size: 8.5,
    columns: columns('name 34, range 24, unit 14, valueFlag 16'),
    names: 'bg (short)',
    units: 'lower',
    ranges: 'compact',
    titlesOnce: true,
    fill: 0.6,
  },
  english: {
    font: 'Arimo',
    size: 10,
    language: 'en',
    banner: '#245',
    columns: columns('name 34, valueUnit 24, low 10 1, high 10 1, flag 10 0.5'),
    names: 'en',
    align: 1,
  },
  analyser: {
    font: 'Cousine',
    size: 9,
    spacing: 0.1,
    untitled: true,
    columns: columns('name 20, flagValue 16 1, unit 14, range 40'),
    names: 'short',
    units: 'powers',
    ranges: 'brackets',
    flags: 'stars',
  },
  twoTables: {
    font: 'Lato',
    size: 9,
    landscape: true,
    sideBySide: true,
    rules: 'rows',
    columns: columns('name 44, flagValue 16 1, unit 16, range 24'),
    names: 'bg',
    flags: 'arrows',
    ranges: 'signs',
  },
  letter: {
    font: 'Tinos',
    size: 12,
    prose: true,
    names: 'bg',
    units: 'lower',
    comma: true,
  },
};

/** Other arrangements in other fonts, kept for measuring. Do not tune the reader to them. */
export const HELD_OUT_LAYOUTS = {
  hospital: {
    font: 'PTSerif',
    size: 10,
    rules: 'grid',
    columns: columns(
      'index 6 1, name 36, unit 13, range 22, flag 7 0.5, value 13 1',
    ),
    names: 'bg/short',
    comma: true,
    units: 'lower',
    ranges: 'words',
  },
  portal: {
    font: 'PTSans',
    size: 10.5,
    stripes: '#eee',
    banner: '#555',
    columns: columns('name 38, valueFlag 15, previous 14, rangeUnit 33'),
    names: 'bg (short)',
    flags: 'arrows',
    ranges: 'signs',
    align: 0.5,
    spacing: 0.8,
  },
  coded: {
    font: 'DejaVuCondensed',
    size: 9,
    rules: 'rows',
    columns: columns(
      'short 14, name 30, value 11 0.5, flag 6, range 22, unit 12, material 11',
    ),
    names: 'bg',
    units: 'powers',
    ranges: 'bySex',
    titlesOnce: true,
  },
  valueFirst: {
    font: 'DejaVuSerif',
    size: 9.5,
    language: 'en',
    columns: columns(
      'flag 7, value 11 1, unit 14, name 36, method 15, range 20 1',
    ),
    names: 'en',
    ranges: 'compact',
  },
  teletype: {
    font: 'DejaVuMono',
    size: 9,
    spacing: 0.25,
    columns: columns('name 42, valueUnit 22, flag 7, range 26'),
    names: 'bg',
    comma: true,
    units: 'lower',
    ranges: 'brackets',
  },
  epicrisis: { font: 'PTSerif', size: 11, prose: true, names: 'short' },
};
