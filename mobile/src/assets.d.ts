declare module '*.png' {
  const asset: number;
  export default asset;
}

declare module '*.html' {
  const asset: number;
  export default asset;
}
