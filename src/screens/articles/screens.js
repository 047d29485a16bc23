export { EditArticleScreen, NewArticleScreen } from './ArticleForm.js';
export { ArticleScreen } from './ArticleScreen.js';
export { ArticlesScreen } from './ArticlesScreen.js';
