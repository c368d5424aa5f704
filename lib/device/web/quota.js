import {problem} from '../../canvas/problem';

export const writeFailure = (error) =>
  error?.name === 'QuotaExceededError' ? problem('storageFull') : error;
