/**
 * A browser scrolls even a hidden overflow to show the focused field. In a sheet that is still
 * sliding up, that leaves a gap beneath it. A clipped overflow never scrolls.
 */
export function anchorSheets(): void {
  const style = document.createElement('style');
  style.textContent =
    '[style*="overflow: hidden"]:has([role=dialog]) { overflow: clip !important }';
  document.head.append(style);
}
