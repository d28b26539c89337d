export const layout = {
  touchTarget: 44,
  /** Seven touch targets. A row of days takes the page's padding before it gets narrower. */
  minWeekRowWidth: 7 * 44,
  /** How far a finger can move before a tap becomes a drag. */
  touchSlop: 10,
  buttonHeight: 52,
  rowHeight: 52,
  pagePadding: 20,
  compactPagePadding: 16,
  compactBreakpoint: 380,
  tabletBreakpoint: 768,
  shortBreakpoint: 700,
  maxContentWidth: 720,
  /** A header does not scroll, so its text grows less than the content does. */
  maxHeaderFontScale: 1.35,
  /** The number of characters that fit the two lines of a header. */
  maxHeaderTitleLength: 40,
  /** The bottom padding that lets a list scroll clear of the floating buttons. */
  floatingButtonClearance: 96,
};
