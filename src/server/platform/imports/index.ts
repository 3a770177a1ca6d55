export * as cells from './cells';
export { optional, required, type RowOf } from './columns';
export { addImportCommand } from './command';
export { importFile } from './importFile';
export { defineImport, type ImportKind } from './kind';
export { RowError } from './rows';
