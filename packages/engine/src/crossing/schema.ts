import { array, number, object, string } from 'yup';
import { DIRS, ENTRY_COUNT } from './puzzle';

const whole = number().integer().required();

export const layoutField = array(
  object({
    word: string().required(),
    row: whole,
    col: whole,
    dir: string().oneOf(DIRS).required(),
    number: whole,
  }).required(),
)
  .max(ENTRY_COUNT.most)
  .nullable()
  .defined();
