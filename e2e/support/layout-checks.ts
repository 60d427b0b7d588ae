// These functions run in the page through `page.evaluate`, so they use nothing outside their own bodies.

/** Imitates the system font size, which react-native-web ignores. It honours each text's React Native props. */
export function scaleText(fontScale: number): void {
  function getMultiplier(element: HTMLElement): number {
    // The props do not reach the DOM, so they are read from the component that rendered the element.
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'))!;
    for (let fiber = element[fiberKey].return; typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, adjustsFontSizeToFit, maxFontSizeMultiplier } = fiber.memoizedProps;
      if (allowFontScaling === false || adjustsFontSizeToFit) return 1;
      if (maxFontSizeMultiplier) return Math.min(maxFontSizeMultiplier, fontScale);
    }
    return fontScale;
  }

  // A nested text inherits its size, so all sizes are read before one is written.
  const texts = [...document.querySelectorAll<HTMLElement>('#root :is([dir], span):not([data-scaled])')].map(
    (element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    },
  );
  for (const { element, fontSize, lineHeight } of texts) {
    const multiplier = getMultiplier(element.closest('[dir]') ?? element);
    element.dataset.scaled = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
  }
}

export function findSmallTargets(minSize: number): string[] {
  const roles = ['button', 'link', 'radio', 'checkbox', 'switch', 'tab'];
  const selector = ['input', 'textarea', ...roles.map((role) => `[role="${role}"]`)].join();
  return [...document.querySelectorAll(selector)]
    .filter((control) => control.checkVisibility() && control.ariaLabel !== 'Open dev panel')
    .flatMap((control) => {
      const { width, height } = control.getBoundingClientRect();
      return Math.round(Math.min(width, height)) < minSize
        ? [`"${control.ariaLabel}" is ${width} × ${height}`]
        : [];
    });
}

/** Finds text and controls that are truncated, or that extend beyond an ancestor in a direction that does not scroll. */
export function findOverflows(): string[] {
  const TOLERANCE_PX = 1;
  const MIN_COLUMN_WIDTH_PX = 190;
  const MIN_SCROLL_HEIGHT_PX = 96;
  const isScrollable = (overflow: string) => overflow === 'auto' || overflow === 'scroll';

  function extendsBeyondAncestor(element: Element): boolean {
    const box = element.getBoundingClientRect();
    let scrollsX = false;
    let scrollsY = false;
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, overflowY, display, position, marginTop, marginLeft, marginRight } =
        getComputedStyle(ancestor);
      if (display === 'contents') continue;
      scrollsX ||= isScrollable(overflowX);
      scrollsY ||= isScrollable(overflowY);
      const bounds = ancestor.getBoundingClientRect();
      if (!scrollsX && Math.max(bounds.left - box.left, box.right - bounds.right) > TOLERANCE_PX) return true;
      if (!scrollsY && Math.max(bounds.top - box.top, box.bottom - bounds.bottom) > TOLERANCE_PX) return true;
      // Such a view leaves its parent on purpose.
      if (
        position === 'absolute' ||
        [marginTop, marginLeft, marginRight].some((margin) => parseFloat(margin) < 0)
      )
        break;
    }
    return (
      !scrollsX &&
      (box.left < -TOLERANCE_PX || box.right > document.documentElement.clientWidth + TOLERANCE_PX)
    );
  }

  function findSplitWord(element: Element): string | undefined {
    const range = document.createRange();
    for (const node of element.childNodes) {
      if (!(node instanceof Text)) continue;
      for (const { 0: word, index } of node.data.matchAll(/[\p{L}\p{N}₺.,]+/gu)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (
          new Set([...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => top)).size > 1
        )
          return word;
      }
    }
  }

  function checkElement(element: Element): string | null {
    if (extendsBeyondAncestor(element)) return 'overflows';
    if (!element.matches('[dir]:not(input, textarea)')) return null;
    const isTruncated =
      element.scrollWidth > element.clientWidth + TOLERANCE_PX ||
      element.scrollHeight > element.clientHeight * 1.1;
    if (isTruncated) return 'is truncated';
    // A long word may break in a wide column.
    const splitWord = element.clientWidth < MIN_COLUMN_WIDTH_PX && findSplitWord(element);
    return splitWord ? `breaks inside "${splitWord}"` : null;
  }

  const listVisible = (selector: string) =>
    [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  const elementProblems = listVisible('#root [dir], #root [tabindex="0"], #root button').flatMap(
    (element) => {
      const problem = checkElement(element);
      return problem ? [`"${(element.ariaLabel ?? element.textContent)?.slice(0, 40)}" ${problem}`] : [];
    },
  );
  const scrollProblems = listVisible('#root div')
    .filter(({ clientHeight, scrollHeight }) => clientHeight < Math.min(scrollHeight, MIN_SCROLL_HEIGHT_PX))
    .filter((element) => isScrollable(getComputedStyle(element).overflowY))
    .map(({ clientHeight }) => `a scroll view is only ${clientHeight} px high`);
  return [...new Set([...elementProblems, ...scrollProblems])];
}
