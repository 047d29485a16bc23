// Parts of the schemas that describe answers. Tests hold every answer to its schema, extra fields included.
import * as z from 'zod';

export { time } from '@cadran/common/schemas/fields.js';
export const { boolean, number, strictObject: shape, string } = z;
export const id = z.guid();
export const count = z.int();
export const date = z.iso.date();
export const instant = z.iso.datetime();
export const decimal = z.string().regex(/^-?\d+\.\d+$/);
export const amount = z.string().regex(/^-?\d+(\.\d+)?$/);
export const oneOf = z.enum;

export const abilities = (...names) => shape(Object.fromEntries(names.map((name) => [name, boolean()])));
export const pageOf = (item, extra) =>
  shape({ items: item.array(), nextCursor: string().nullable(), ...extra });

const marks = count.array().array();

/** What `highlighted` gives. */
export const highlights = {
  title: string(),
  excerpt: string(),
  marks: shape({ title: marks, excerpt: marks }).describe('The `[from, to]` of each word that was found.'),
};

export const errorReply = shape({
  error: shape({ code: string(), message: string(), fields: z.record(string(), string()).optional() }),
});
