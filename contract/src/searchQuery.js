import { string } from 'yup';
import { LIMITS } from './limits.js';

const WRONG_LENGTH = `A search takes ${LIMITS.searchMinLength} to ${LIMITS.searchMaxLength} characters.`;

export const searchQuerySchema = string()
  .typeError(WRONG_LENGTH)
  .trim()
  .required(WRONG_LENGTH)
  .min(LIMITS.searchMinLength, WRONG_LENGTH)
  .max(LIMITS.searchMaxLength, WRONG_LENGTH);
