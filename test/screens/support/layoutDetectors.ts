// These functions run in the page through `page.evaluate`, so each is self-contained. Each
// skips the elements inside `ignoredSelector`.

/** Finds words that wrap between two letters. A URL may. */
export function findBrokenWords(ignoredSelector) {
  const findings = [];
  const range = document.createRange();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    range.selectNodeContents(node);
    if (range.getClientRects().length < 2 || node.parentElement.closest(ignoredSelector)) continue;
    const text = node.data.replace(/https?:\S+/g, (url) => ' '.repeat(url.length));
    for (const { 0: word, index } of text.matchAll(/[\p{L}\p{N}:]{2,}/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const fragments = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (new Set(fragments.map(({ top }) => top)).size > 1) findings.push(word);
    }
  }
  return findings;
}

/** Finds text that an ellipsis, a line limit or the edge of an ancestor cuts off. */
export function findClippedText(ignoredSelector) {
  const SCROLLING = ['auto', 'scroll'];

  function isClipped(element, textBox, { overflow, start, end, tolerance }) {
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      const mode = getComputedStyle(ancestor)[overflow];
      if (SCROLLING.includes(mode)) return false;
      if (mode === 'visible') continue;
      const box = ancestor.getBoundingClientRect();
      if (textBox[start] < box[start] - tolerance) return true;
      if (textBox[end] > box[end] + tolerance) return true;
    }
    return false;
  }

  const findings = [];
  const range = document.createRange();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { data, parentElement } = walker.currentNode;
    range.selectNodeContents(walker.currentNode);
    const textBox = range.getBoundingClientRect();
    if (textBox.width === 0 || parentElement.closest(ignoredSelector)) continue;
    const fontSize = parseFloat(getComputedStyle(parentElement).fontSize);
    // The box includes the blank ascent of the font, and the space at the end of a wrapped line.
    const blankSize = fontSize * 0.3;
    const isWrapped = range.getClientRects().length > 1 || data.endsWith(' ');
    const axes = [
      { overflow: 'overflowX', start: 'left', end: 'right', tolerance: isWrapped ? blankSize : 1 },
      { overflow: 'overflowY', start: 'top', end: 'bottom', tolerance: blankSize },
    ];
    if (axes.some((axis) => isClipped(parentElement, textBox, axis))) findings.push(data);
  }
  return findings;
}

export function findClippedPlaceholders(ignoredSelector) {
  const canvas = document.createElement('canvas').getContext('2d');
  return [...document.body.querySelectorAll('input:placeholder-shown')]
    .filter((input) => input.checkVisibility() && !input.closest(ignoredSelector))
    .filter((input) => {
      const { fontSize, fontFamily } = getComputedStyle(input);
      canvas.font = `${fontSize} ${fontFamily}`;
      return canvas.measureText(input.placeholder).width > input.clientWidth;
    })
    .map(({ placeholder }) => placeholder);
}

/** Finds content wider than the page or a vertical list. A horizontal `ScrollView` is intended. */
export function findHorizontalOverflow(ignoredSelector) {
  const verticalLists = [...document.body.querySelectorAll('div')].filter(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' && !element.closest(ignoredSelector),
  );
  return [document.documentElement, document.body, ...verticalLists]
    .filter(({ scrollWidth, clientWidth }) => scrollWidth > clientWidth + 1)
    .map(({ scrollWidth, clientWidth }) => `${scrollWidth} px of content in ${clientWidth} px`);
}

/**
 * Finds a content-sized row inside a row that has a growing child. A browser fits it to its
 * content, but on a phone Yoga gives it the whole available width and displaces its siblings.
 */
export function findRowsStretchedByYoga(ignoredSelector) {
  const isRow = (element) => {
    const { display, flexDirection } = getComputedStyle(element);
    return display === 'flex' && flexDirection === 'row';
  };
  const isContentSized = (element) =>
    ['width', 'flex-basis'].every(
      (name) => String(element.computedStyleMap().get(name)) === 'auto',
    );
  return [...document.body.querySelectorAll('div, button')]
    .filter((element) => element.checkVisibility() && !element.closest(ignoredSelector))
    .filter((element) => isRow(element) && isContentSized(element))
    .filter(({ parentElement }) => isRow(parentElement) && parentElement.children.length > 1)
    .filter(({ children }) => [...children].some((child) => getComputedStyle(child).flexGrow > 0))
    .map(({ textContent }) => textContent);
}
