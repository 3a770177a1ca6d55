/**
 * On a phone, a screen keeps its layout under another. In a browser the navigator takes it away,
 * and a virtual list then measures its rows at nothing and loses its place.
 */
export function keepCoveredScreens(): void {
  const style = document.createElement('style');
  style.textContent =
    '[aria-hidden=true][style*="display: none"] { display: flex !important; visibility: hidden }';
  document.head.append(style);
}
