@import '../../app/global.css';

/* On a phone a utility beats heroui-native's own classes. A browser needs it unlayered for that. */
@import 'tailwindcss/utilities.css';

* {
  scrollbar-width: none;
}

/* react-native-safe-area-context reads the insets from a hidden element's padding. */
div[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

/* CSS has no box-none. */
.pointer-events-box-none {
  pointer-events: none;
}

.pointer-events-box-none > * {
  pointer-events: auto;
}
