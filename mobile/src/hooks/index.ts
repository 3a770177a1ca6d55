export * from './useForeground';
export * from './useFormat';
export * from './useInView';
export * from './useNow';
export * from './useRead';
export * from './useSchemaForm';
export * from './useSignedInAction';
export * from './useWrite';
