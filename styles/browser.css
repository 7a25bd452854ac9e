/* For the web build only. A component opts in to a `data-` rule with `dataSet`, which phones ignore. */

[data-touchable]:not([aria-disabled='true']):active {
  opacity: 0.6;
}

/* A tab stays in the page once visited. This keeps it from being painted or reached with Tab. */
[data-out-of-view] {
  content-visibility: hidden;
}

/* React Navigation takes a covered screen out of the layout, and its list then loses its place. */
@supports (content-visibility: hidden) {
  div[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    content-visibility: hidden;
  }
}

/* As a flex box, a scroller measures every row again when the text of one changes. */
div[data-row-scroller] {
  display: block;
}

/* React Native Web makes a layer of every view, and each tap searches them all several times.
   A button keeps its layer, which it needs to be dimmed. */
div[data-flat],
[data-flat] :not([data-touchable]) {
  position: static;
  z-index: auto;
}
