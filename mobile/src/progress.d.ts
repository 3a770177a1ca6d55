// The library documents this entry, which needs no SVG, but ships no types for it.
declare module 'react-native-progress/Bar' {
  export { Bar as default } from 'react-native-progress';
}
