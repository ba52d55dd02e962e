/** Runs in the page. Lists controls that are too small and text that is cut off, in the top dialog or else the screen. */
export function layoutFaults(): string[] {
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const shown = [...root.querySelectorAll<HTMLElement>('*')].filter(
    (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
  );
  const faults: string[] = [];
  const nameOf = (element: HTMLElement) => (element.ariaLabel ?? element.innerText).slice(0, 40);

  for (const element of shown) {
    const box = element.getBoundingClientRect();
    const isControl = element.matches(
      'button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab], [role=link], [role=menuitem]',
    );
    if (isControl && Math.min(box.width, box.height) < 43.5) {
      faults.push(`"${nameOf(element)}" is only ${Math.round(box.width)} by ${Math.round(box.height)}`);
    }

    const hasText = [...element.childNodes].some((node) => node instanceof Text && node.data.trim() !== '');
    if (!hasText || element.matches('script, style, textarea')) continue;
    let cut = box.left < -1 || box.right > innerWidth + 1 || element.scrollWidth > element.clientWidth + 1;
    let scrolls = false;
    for (let above = element.parentElement; above && !cut; above = above.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(above);
      const frame = above.getBoundingClientRect();
      scrolls ||= overflowY === 'auto' || overflowY === 'scroll';
      cut ||= overflowX === 'hidden' && (box.left < frame.left - 1 || box.right > frame.right + 1);
      cut ||=
        overflowY === 'hidden' && !scrolls && (box.top < frame.top - 1 || box.bottom > frame.bottom + 1);
    }
    if (cut) faults.push(`"${nameOf(element)}" is cut off`);
  }
  return faults;
}
