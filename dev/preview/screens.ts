/** In points, as on an iPhone SE, 14 and 15 Pro Max. */
const SCREENS = {
  small: { width: 320, height: 568, insetTop: 20, insetBottom: 0 },
  regular: { width: 390, height: 844, insetTop: 47, insetBottom: 34 },
  large: { width: 430, height: 932, insetTop: 59, insetBottom: 34 },
};

export type ScreenName = keyof typeof SCREENS;

export function resizeScreen(name: ScreenName): void {
  const { width, height, insetTop, insetBottom } = SCREENS[name];
  for (const { document } of [window, window.parent]) {
    const { style } = document.documentElement;
    style.setProperty('--screen-width', `${width}px`);
    style.setProperty('--screen-height', `${height}px`);
    style.setProperty('--inset-top', `${insetTop}px`);
    style.setProperty('--inset-bottom', `${insetBottom}px`);
  }
}
