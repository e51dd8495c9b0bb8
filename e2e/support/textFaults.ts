/** The text that is cut short, broken inside a word, out of its box, off the side or over other text. */
export const textFaults = page => page.evaluate(findFaults);

function findFaults() {
  const SLACK = 1;
  /** Longer runs, such as a reference or an address, have to break somewhere. */
  const WORD = /(?<![^\s-])[^\s-]{2,15}(?![^\s-])/g;
  const FLOATING = '[role=dialog], [role=alert], [role=status]';

  const rectsOf = (node, from = 0, to = node.length) => {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  };
  const closest = (element, test) =>
    !element || test(getComputedStyle(element), element)
      ? element
      : closest(element.parentElement, test);
  const scrolls = style => /auto|scroll/.test(style.overflowY);
  const drawn = style =>
    style.backgroundColor !== 'rgba(0, 0, 0, 0)' ||
    style.borderLeftWidth !== '0px' ||
    style.overflowX !== 'visible';

  /** Each word's box, cut down to the letters' own height: a font's line is far taller. */
  const inkOf = node =>
    [...node.data.matchAll(/\S+/g)]
      .flatMap(({ 0: word, index }) =>
        rectsOf(node, index, index + word.length),
      )
      .map(({ left, right, top, bottom, height }) => ({
        left,
        right,
        top: top + height / 4,
        bottom: bottom - height / 4,
      }));
  const meet = (one, other) =>
    Math.min(one.right, other.right) - Math.max(one.left, other.left) > SLACK &&
    Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top) > SLACK;

  const texts = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const shown = node.parentElement.checkVisibility({
      opacityProperty: true,
      visibilityProperty: true,
    });
    if (!shown || !node.data.trim()) continue;
    const box = closest(node.parentElement, drawn) ?? document.body;
    const bounds = box.getBoundingClientRect();
    const style = getComputedStyle(box);
    // A preview of a longer text ends in an ellipsis on purpose.
    const preview = style.webkitLineClamp !== 'none';
    texts.push({
      node,
      box,
      bounds,
      endless: scrolls(style),
      ink: inkOf(node).filter(word => !preview || word.top < bounds.bottom),
      layer: closest(
        node.parentElement,
        (look, element) => scrolls(look) || element.matches(FLOATING),
      ),
    });
  }

  function faultOf({ node, box, bounds, endless, ink, layer }, place) {
    if (
      getComputedStyle(box).textOverflow === 'ellipsis' &&
      // scrollWidth is rounded, and a fraction of a pixel brings the ellipsis.
      (box.scrollWidth > box.clientWidth ||
        ink.some(({ right }) => right > bounds.right + 0.05))
    )
      return 'is cut short';
    if (ink.some(({ left, right }) => left < 0 || right > innerWidth + SLACK))
      return 'runs off the side';
    const outside = ({ left, right, top, bottom }) =>
      Math.max(bounds.left - left, right - bounds.right) > SLACK ||
      (!endless && Math.max(bounds.top - top, bottom - bounds.bottom) > SLACK);
    if (ink.some(outside)) return 'is out of its box';
    for (const { 0: word, index } of node.data.matchAll(WORD)) {
      const [first, ...rest] = rectsOf(node, index, index + word.length);
      if (rest.some(({ top }) => top > first.top + first.height / 2))
        return `breaks inside "${word}"`;
    }
    const under = texts
      .slice(0, place)
      .find(
        other =>
          other.layer === layer &&
          other.ink.some(word => ink.some(own => meet(word, own))),
      );
    return under && `overlaps "${under.node.data}"`;
  }

  return texts.flatMap((text, place) => {
    const fault = faultOf(text, place);
    return fault ? [`"${text.node.data.slice(0, 60)}" ${fault}`] : [];
  });
}
