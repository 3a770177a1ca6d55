import { cells, required } from '../../platform/imports';

/** The columns by which every file of workers' records names them. */
export const RECORD_COLUMNS = {
  workerRef: required(cells.text, 'matricule', 'intérimaire', 'worker'),
  ref: required(cells.text, 'référence'),
};
