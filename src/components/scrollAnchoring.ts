/** For `maintainVisibleContentPosition`. FlashList would otherwise scroll past an item that appears at the top. */
export const NO_SCROLL_ANCHORING = { disabled: true };
