/** The props that opt a view in to the rules of `browser.css`, where each is explained. */
export const TOUCHABLE = { dataSet: { touchable: '' } };
export const OUT_OF_VIEW = { dataSet: { outOfView: '' } };
export const ROW_SCROLLER = { dataSet: { rowScroller: '' } };
/** Not for a view that holds anything placed absolutely, such as a picture. */
export const FLAT = { dataSet: { flat: '' } };
