export { FileError, RowError } from '../sheets/faults';
export * as cells from './cells';
export { filledIn, optional, required, type RowOf } from './columns';
export type { Importer } from './importer';
export { importFile } from './importFile';
export {
  defineImport,
  type ImportContext,
  type ImportKind,
  type Study,
  type Warning,
  type Written,
} from './kind';
export { IGNORE, questionOf, type Interview, type Question } from './questions';
