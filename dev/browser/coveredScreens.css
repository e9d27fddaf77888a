/*
 * The web navigator hides a covered screen with `display: none`. FlashList then measures its rows as 0 px
 * high and mounts thousands of them. This keeps the screen's layout, as the phone does.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
