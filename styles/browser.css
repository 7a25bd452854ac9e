/* For the web build only: two things that a phone's navigation does by itself. */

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
