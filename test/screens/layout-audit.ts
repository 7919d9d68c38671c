import {MIN_TOUCH_SIZE} from '../../stylesheets/metrics';
import type {ScreenDriver} from './screen-driver';

/** Runs in the page, so it can use nothing from this module. */
function auditLayer(layer: Element, minTouchSize: number) {
  const TOLERANCE = 1.5;
  const defects: string[] = [];

  function reportDefect(description: string, element: Element) {
    const label = element.ariaLabel ?? element.textContent;
    defects.push(`${description}: "${label.slice(0, 60)}"`);
  }

  function listVisibleElements(selector: string) {
    return [...layer.querySelectorAll(selector)].filter(element =>
      element.checkVisibility(),
    );
  }

  /** A scroll view's content may exceed it along the scroll axis. */
  function exceedsAncestor(element: Element, axis: 'X' | 'Y') {
    const [start, end] = axis === 'X' ? ['left', 'right'] : ['top', 'bottom'];
    const box = element.getBoundingClientRect();
    for (
      let parent = element.parentElement;
      layer.contains(parent);
      parent = parent.parentElement
    ) {
      const style = getComputedStyle(parent);
      if (style[`overflow${axis}`] === 'auto') {
        return false;
      }
      const parentBox = parent.getBoundingClientRect();
      if (
        style.display !== 'contents' &&
        (box[start] < parentBox[start] - TOLERANCE ||
          box[end] > parentBox[end] + TOLERANCE)
      ) {
        return true;
      }
    }
    return false;
  }

  /** An address has no break opportunity, and may be wider than any phone. */
  function hasBrokenWord(node: ChildNode) {
    const range = document.createRange();
    return [...(node.nodeValue ?? '').matchAll(/[^\s–-]+/g)].some(
      ({0: word, index}) => {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return range.getClientRects().length > 1 && !/[@/]/.test(word);
      },
    );
  }

  // react-native-web gives each `Text` this attribute.
  for (const text of listVisibleElements('[dir=auto]:not(:empty, textarea)')) {
    if (exceedsAncestor(text, 'X') || exceedsAncestor(text, 'Y')) {
      reportDefect('text overflows its container', text);
    }
    if (
      getComputedStyle(text).overflow !== 'visible' &&
      (text.scrollWidth > text.clientWidth ||
        text.scrollHeight > text.clientHeight * 1.25)
    ) {
      reportDefect('text is truncated', text);
    }
    if ([...text.childNodes].some(hasBrokenWord)) {
      reportDefect('a word is broken across lines', text);
    }
  }

  for (const control of listVisibleElements(
    'input, textarea, [role=button], [role=radio], [role=checkbox], [role=tab]',
  )) {
    const {width, height} = control.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < minTouchSize) {
      reportDefect(`touch target is ${width} by ${height} dp`, control);
    }
  }

  for (const view of listVisibleElements('div')) {
    if (getComputedStyle(view).overflowY !== 'auto') {
      continue;
    }
    if (view.scrollWidth > view.clientWidth) {
      reportDefect('page overflows horizontally', view);
    }
    if (view.clientHeight < Math.min(view.scrollHeight, innerHeight * 0.4)) {
      reportDefect(`only ${view.clientHeight} dp remain for scrolling`, view);
    }
  }
  return defects;
}

/** Lists clipped or overflowing text, horizontal overflow and small touch targets. */
export async function findLayoutDefects({page, topLayer}: ScreenDriver) {
  // tsx wraps each nested function in a call to this helper.
  await page.evaluate('window.__name ??= value => value');
  return topLayer.evaluate(auditLayer, MIN_TOUCH_SIZE);
}
