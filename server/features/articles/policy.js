import { definePolicy } from '../../core/access/policy.js';
import { Article } from './models.js';

export const articles = definePolicy({ model: Article, module: 'articles', owners: ['createdById'] });
