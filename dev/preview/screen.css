@import '../../app/global.css';

* {
  scrollbar-width: none;
}

/* react-native-safe-area-context reads the insets from a hidden element's padding. */
div[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
  resize: none;
}

/* CSS has no box-none. */
.pointer-events-box-none {
  pointer-events: none;
}

.pointer-events-box-none > * {
  pointer-events: auto;
}

/* In a browser, Reanimated pins a view once it has entered, which throws a centred dialog off. */
[style*='REA-ENTERING']:has([role='dialog']) {
  position: static !important;
  width: auto !important;
  height: auto !important;
}

/* The same for a toast. */
[style*='REA-ENTERING']:has(> [role='status']) {
  inset: 0 0 auto !important;
  width: auto !important;
  height: auto !important;
}

/* react-native-web ignores a switch's thumbColor while it is on, and paints it teal. */
:has(> input[role='switch']) > [style*='rgb(0, 150, 136)'] {
  background-color: var(--accent-foreground) !important;
}

/* heroui-native reads this as hex, which is what a phone makes of color-mix() and a browser doesn't. */
:root {
  --color-default-hover: var(--border);
}
