/** Runs in the page. Lists text that is cut off or runs sideways, and controls too small to tap. */
export const findLayoutFaults = () => {
  const SLACK = 1;
  const CONTROLS =
    'input, [role=button], [role=link], [role=tab], [role=checkbox], [role=radio], [role=switch]';

  const showing = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );
  const nameOf = (element) => (element.ariaLabel ?? element.textContent).slice(0, 60);

  const isCutOff = (element) => {
    const box = element.getBoundingClientRect();
    let scrollsAcross = false;
    let scrollsDown = false;
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      if (overflowX === 'visible') continue;
      scrollsAcross ||= overflowX === 'auto';
      scrollsDown ||= overflowY === 'auto';
      const frame = parent.getBoundingClientRect();
      const pastSides = box.left < frame.left - SLACK || box.right > frame.right + SLACK;
      const pastEnds = box.top < frame.top - SLACK || box.bottom > frame.bottom + SLACK;
      if ((pastSides && !scrollsAcross) || (pastEnds && !scrollsDown)) return true;
    }
    return false;
  };

  const isTooSmall = (element) => {
    const { width, height } = element.getBoundingClientRect();
    return Math.min(width, height) < 44 - SLACK;
  };

  const root = document.documentElement;
  return [
    ...(root.scrollWidth > root.clientWidth ? ['the page scrolls sideways'] : []),
    ...showing(`[dir=auto], ${CONTROLS}`)
      .filter(isCutOff)
      .map((element) => `cut off: ${nameOf(element)}`),
    ...showing(CONTROLS)
      .filter(isTooSmall)
      .map((element) => `too small: ${nameOf(element)}`),
  ];
};
