import { expect, type Locator } from '@playwright/test';

/** Runs in the page, so it can use nothing from outside its own body. */
function findLayoutFaults(root: Element): string[] {
  const SLACK_PX = 1;
  /** A line's box is taller than its letters; this share of it is left off above and below. */
  const LEADING = 0.2;

  const ancestorsOf = (element: Element | null): Element[] =>
    element ? [element, ...ancestorsOf(element.parentElement)] : [];
  const scrolls = (overflow: string) => overflow === 'auto' || overflow === 'scroll';
  const isOnScreen = ({ left, right, width }: DOMRect) =>
    width > 0 && right > SLACK_PX && left < innerWidth - SLACK_PX;

  function linesOf(node: Text, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].map(
      ({ x, y, width, height }) =>
        new DOMRect(x, y + height * LEADING, width, height * (1 - 2 * LEADING)),
    );
  }

  /** Whatever hides overflow or draws a border must hold the words, unless it scrolls that way. */
  function escapes(word: DOMRect, ancestors: Element[]) {
    let [scrollsAcross, scrollsDown] = [false, false];
    return ancestors.some((ancestor) => {
      const { overflowX, overflowY, borderRightWidth } = getComputedStyle(ancestor);
      scrollsAcross ||= scrolls(overflowX);
      scrollsDown ||= scrolls(overflowY);
      if (overflowX === 'visible' && borderRightWidth === '0px') return false;
      const box = ancestor.getBoundingClientRect();
      const across = Math.max(box.left - word.left, word.right - box.right);
      const down = Math.max(box.top - word.top, word.bottom - box.bottom);
      return (!scrollsAcross && across > SLACK_PX) || (!scrollsDown && down > SLACK_PX);
    });
  }

  const collide = (a: DOMRect, b: DOMRect) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK_PX &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK_PX;

  const texts = [root, ...root.querySelectorAll('*')]
    .filter((element) =>
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
    )
    .flatMap((element) => [...element.childNodes].filter((node) => node instanceof Text))
    .filter((node) => node.data.trim() !== '' && linesOf(node).some(isOnScreen))
    .map((node) => {
      const ancestors = ancestorsOf(node.parentElement);
      const words = [...node.data.matchAll(/[^\s\-–/]+/g)].map(({ index, 0: word }) => ({
        word,
        boxes: linesOf(node, index, index + word.length),
      }));
      const scroller = ancestors.find((each) => scrolls(getComputedStyle(each).overflowY));
      return { text: node.data, ancestors, words, scroller, lines: linesOf(node) };
    });

  return texts.flatMap(({ text, ancestors, words, scroller, lines }, index) => {
    const isClipped = words.some(({ boxes }) => boxes.some((box) => escapes(box, ancestors)));
    // A word as long as an address may have to break; an ordinary one must not.
    const broken = words.filter(
      ({ word, boxes }) => word.length < 16 && new Set(boxes.map(({ y }) => y)).size > 1,
    );
    const covered = texts
      .slice(index + 1)
      .filter((other) => other.scroller === scroller && other.text !== text)
      .filter((other) => other.lines.some((a) => lines.some((b) => collide(a, b))));
    return [
      ...(isClipped ? [`"${text}" is clipped`] : []),
      ...broken.map(({ word }) => `"${word}" breaks across lines`),
      ...covered.map((other) => `"${text}" overlaps "${other.text}"`),
    ];
  });
}

export const layoutFaultsIn = (area: Locator) => area.evaluate(findLayoutFaults);

/** Fails if any text inside `area` is cut off, leaves its box, breaks mid-word or covers another. */
export async function expectTidyText(area: Locator) {
  await expect.poll(() => layoutFaultsIn(area)).toEqual([]);
}
