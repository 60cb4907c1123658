import clotting from './clotting.js';
import heartAndTissues from './heartAndTissues.js';
import hormones from './hormones.js';
import immunity from './immunity.js';
import kidneys from './kidneys.js';
import liver from './liver.js';
import metabolism from './metabolism.js';
import nutrients from './nutrients.js';
import redCells from './redCells.js';
import thyroidAndBone from './thyroidAndBone.js';
import whiteCells from './whiteCells.js';

export default {
  ...redCells,
  ...whiteCells,
  ...clotting,
  ...metabolism,
  ...liver,
  ...kidneys,
  ...nutrients,
  ...thyroidAndBone,
  ...hormones,
  ...immunity,
  ...heartAndTissues,
};
