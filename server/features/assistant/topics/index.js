import { may } from '../../../core/access/policy.js';
import { moneyTopics } from './money.js';
import { timeTopics } from './time.js';
import { workTopics } from './work.js';

/** What the model can ask to read. Each has the `need` of its screen, and `read(viewer)`, which gives facts. */
export const TOPICS = { ...workTopics, ...timeTopics, ...moneyTopics };

export const topicsFor = (viewer) => Object.keys(TOPICS).filter((name) => may(viewer, TOPICS[name].need));
