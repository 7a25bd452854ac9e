import { StartupError } from '../../errors.js';

/** A fault in a catalogue file. Rows are numbered as a spreadsheet shows them. */
export class CatalogueError extends StartupError {
  constructor(file, row, cause) {
    super(`${file}${row ? `, row ${row}` : ''}: ${cause}`);
    this.name = 'CatalogueError';
  }
}
