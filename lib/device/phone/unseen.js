/** Props for a view that neither touches nor screen readers should find. */
export const UNSEEN = {
  accessibilityElementsHidden: true,
  importantForAccessibility: 'no-hide-descendants',
  pointerEvents: 'none',
};
