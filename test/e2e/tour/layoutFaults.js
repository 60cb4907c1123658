/** Runs in the page. Names the text that is cut, broken or out of its box, and the targets that are too small. */
export const findLayoutFaults = () => {
  const TOUCH_SIZE = 44;
  const SLACK = 1.5;
  const TARGETS =
    'button, input:not([role=switch]), textarea, [role=button], [role=tab], [role=radio], [role=checkbox]';

  // The browser's map is a stand-in, and its markers run off the edge by design.
  const MAP = '.leaflet-container';
  const COVERED_SCREEN = '[aria-hidden=true]:has(h1)';
  const isOurs = element =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.closest(`${MAP}, ${COVERED_SCREEN}`);

  // A web or mail address may break anywhere.
  const WORD = /(?<![/@]\S*)[\p{L}\d]{2,}(?!\S*[/@])/gu;
  const hasBrokenWord = node =>
    [...node.data.matchAll(WORD)].some(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const parts = [...range.getClientRects()].filter(({ width }) => width);
      return parts.some(({ top }) => top !== parts[0].top);
    });

  const faultOf = node => {
    const range = new Range();
    range.selectNode(node);
    const own = node.parentElement;
    const { left, right } = own.getBoundingClientRect();
    const { top, bottom } = range.getBoundingClientRect();
    const scrolls = { x: false, y: false };
    if (own.scrollWidth > own.clientWidth + SLACK) {
      return 'cut short';
    }
    for (let outer = own; outer; outer = outer.parentElement) {
      const { overflowX, overflowY, position } = getComputedStyle(outer);
      const box = outer.getBoundingClientRect();
      scrolls.x ||= overflowX === 'auto';
      scrolls.y ||= overflowY === 'auto';
      const isWider = left < box.left - SLACK || right > box.right + SLACK;
      const isTaller = top < box.top - SLACK || bottom > box.bottom + SLACK;
      if (isWider && !scrolls.x && box.width > 0) {
        return 'overflows sideways';
      }
      if (isTaller && !scrolls.y && overflowY !== 'visible') {
        return 'cut off';
      }
      if (position === 'fixed') {
        break;
      }
    }
    return hasBrokenWord(node) && 'a word is broken';
  };

  const isIcon = node => /^\p{Co}+$/u.test(node.data);
  const textFaults = [...document.querySelectorAll('body *')]
    .filter(element => element instanceof HTMLElement && isOurs(element))
    .flatMap(element => [...element.childNodes])
    .filter(node => node instanceof Text && node.data.trim() && !isIcon(node))
    .map(node => [faultOf(node), node.data]);

  const targetFaults = [...document.querySelectorAll(TARGETS)]
    .filter(isOurs)
    .map(target => [
      Math.min(target.offsetWidth, target.offsetHeight) < TOUCH_SIZE &&
        'too small to tap',
      target.ariaLabel ?? target.textContent,
    ]);

  return [
    ...new Set(
      [...textFaults, ...targetFaults]
        .filter(([fault]) => fault)
        .map(([fault, text]) => `${fault}: ${text.slice(0, 60)}`),
    ),
  ];
};
