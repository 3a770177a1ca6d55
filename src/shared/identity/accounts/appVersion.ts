/** Compares versions such as `1.10.2` figure by figure. A missing figure is 0. */
export function isOlderThan(version: string, minimum: string): boolean {
  const figures = version.split('.').map((figure) => parseInt(figure, 10));
  const gaps = minimum.split('.').map((figure, index) => (figures[index] ?? 0) - Number(figure));
  return (gaps.find((gap) => gap !== 0) ?? 0) < 0;
}
