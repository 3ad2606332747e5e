// Each function runs in the page, so it uses nothing from this module. It returns a list of problems.

function findSmallTargets() {
  const MIN_SIZE = 43.5;
  return [
    ...document.querySelectorAll(
      'button, input, textarea, [aria-checked], [role=tab], [role=slider]',
    ),
  ]
    .filter((element) => element.checkVisibility())
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < MIN_SIZE)
    .map((element) => `small target: ${element.ariaLabel}`);
}

/** Finds text that is wider than its own box, or that leaves the screen outside a scroller. */
function findClippedText() {
  const isInHorizontalScroller = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement));

  return [...document.querySelectorAll('[dir=auto]:not(input, textarea)')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const isEllipsized = getComputedStyle(element).textOverflow === 'ellipsis';
      const overflowsBox = !isEllipsized && element.scrollWidth > element.clientWidth + 1;
      const leavesScreen = (left < 0 || right > innerWidth) && !isInHorizontalScroller(element);
      return overflowsBox || leavesScreen;
    })
    .map((element) => `clipped text: ${element.textContent}`);
}

/** Scrolls to each control of the topmost screen or sheet, and checks that a tap would hit it. */
function findUnreachableControls() {
  const topLayer = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  return [...topLayer.querySelectorAll('button, input, textarea, [aria-checked], [role=tab]')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => element.ariaDisabled !== 'true')
    .filter((element) => {
      element.scrollIntoView({ block: 'center', inline: 'center' });
      const { x, y, width, height } = element.getBoundingClientRect();
      return !element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    })
    .map((element) => `unreachable control: ${element.ariaLabel}`);
}

module.exports = { findClippedText, findSmallTargets, findUnreachableControls };
