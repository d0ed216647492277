import type { ErrorCode, ErrorResponse } from '@casita/contracts';

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly propertyContact?: ErrorResponse['propertyContact'],
  ) {
    super(message);
  }
}

/** Returns `row`, or throws 404 `not_found` when it is undefined. */
export function requireFound<Row>(row: Row | undefined, resourceName: string, id: string): Row {
  if (row === undefined) throw new ApiError('not_found', `${resourceName} ${id} was not found`);
  return row;
}
