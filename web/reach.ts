const CONTROL = 'a[href], button, input, textarea, [tabindex="0"]';
const OUT_OF_REACH = '[inert] *, [aria-hidden=true], [aria-hidden=true] *, :disabled';

export const isInReach = (element: Element): boolean =>
  !element.matches(OUT_OF_REACH) && element.getClientRects().length > 0;

export const inReach = (root: ParentNode, selector: string): HTMLElement[] =>
  [...root.querySelectorAll<HTMLElement>(selector)].filter(isInReach);

/** What Tab stops at, in the order of the page. */
export const stopsIn = (root: ParentNode): HTMLElement[] =>
  inReach(root, CONTROL).filter(control => control.tabIndex >= 0);

export const comesAfter = (one: Node, other: Node): boolean =>
  (other.compareDocumentPosition(one) & Node.DOCUMENT_POSITION_FOLLOWING) !== 0;
