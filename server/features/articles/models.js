import { DATE, INTEGER, recordColumns, required, TEXT, TSVECTOR, UUID } from '../../core/database/columns.js';
import { defineModel } from '../../core/database/connection.js';

export const Article = defineModel('articles', {
  ...recordColumns(),
  title: required(TEXT),
  sortName: required(TEXT),
  category: required(TEXT),
  body: required(TEXT),
  prose: required(TEXT),
  revision: required(INTEGER),
  updatedAt: required(DATE),
  updatedById: required(UUID),
  titleWords: required(TSVECTOR),
  words: required(TSVECTOR),
});
