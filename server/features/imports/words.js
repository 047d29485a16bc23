import { folded } from '@cadran/common/text.js';

/** A heading or a choice as it is compared: without case, accents, punctuation or a remark in brackets. */
export const plain = (text) => folded(text).replace(/\([^()]*\)|[^a-z\d]/g, '');
