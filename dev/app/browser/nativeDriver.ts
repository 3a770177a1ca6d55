const { warn } = console;

// Paper always asks for the native animation driver, and react-native-web then advises, once, a
// `pod install` that cannot help a browser. Its LogBox has no working `ignoreLogs`.
console.warn = (...parts: unknown[]) => {
  if (String(parts[0]).startsWith('Animated: `useNativeDriver` is not supported')) {
    console.warn = warn;
  } else {
    warn(...parts);
  }
};

export {};
