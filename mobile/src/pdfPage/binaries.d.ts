declare module '*.wasm' {
  const bytes: Uint8Array;
  export default bytes;
}

declare module '*.pfb' {
  const bytes: Uint8Array;
  export default bytes;
}
