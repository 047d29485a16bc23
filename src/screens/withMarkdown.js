// These two areas are one script. What several scripts share is loaded before Home, and Markdown's parser is large.
export * from './articles/screens.js';
export * from './chat/screens.js';
