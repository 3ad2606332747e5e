import { ValidationError } from 'yup';

import { AppError } from './AppError';

/** Returns the cast `value`, or throws an `AppError` whose code is the schema's message. */
export function validateInput(schema, value) {
  try {
    return schema.validateSync(value);
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const code = error.message;
    throw new AppError(code, `Validation of "${error.path || 'value'}" failed with ${code}.`);
  }
}
