export const load = () => import('../withMarkdown.js');

export const screens = [
  {
    name: 'Articles',
    path: 'articles',
    need: 'articles.read',
    menu: { group: 'company', icon: 'book-open-page-variant-outline', label: 'articles.title' },
  },
  { name: 'NewArticle', path: 'articles/new', need: 'articles.edit' },
  { name: 'Article', path: 'articles/:id', need: 'articles.read' },
  { name: 'EditArticle', path: 'articles/:id/edit', need: 'articles.edit' },
];
