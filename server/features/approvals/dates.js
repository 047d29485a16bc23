import { ApiError } from '../../core/errors.js';
import { todayFor } from '../workspace/service.js';

/** Refuses a request's date that is more years `back` or `ahead` than can be meant. */
export function demandNear(viewer, request, field, { back, ahead }) {
  const inYears = (count) => todayFor(viewer).replace(/^\d+/, (year) => Number(year) + count);
  const problem =
    (request[field] < inYears(-back) && ['invalid.yearsBack', { count: back }]) ||
    (request[field] > inYears(ahead) && ['invalid.yearsAhead', { count: ahead }]);
  if (problem) throw new ApiError(422, 'invalid', { fields: { [field]: problem } });
}
