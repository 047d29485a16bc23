import { articleParser } from '@cadran/common/prose.js';
import { MarkdownIt } from 'react-native-markdown-display';

export const markdown = articleParser(MarkdownIt);
