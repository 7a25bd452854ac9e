// Prepares the picture at the path it is given, tells its parent the outcome, and ends.
import { ApiError } from '../errors.js';
import { preparePicture } from './pictures.js';

const outcome = await preparePicture(process.argv[2]).then(
  (picture) => ({ picture }),
  (error) => {
    if (!(error instanceof ApiError)) throw error;
    return { refusal: [error.status, error.code, error.message] };
  },
);
process.send(outcome, () => process.disconnect());
