import { articles } from './articles.js';
import { assets } from './assets.js';
import { attendance } from './attendance.js';
import { billing } from './billing.js';
import { chat } from './chat.js';
import { corrections } from './corrections.js';
import { drive } from './drive.js';
import { expenses } from './expenses.js';
import { leave } from './leave.js';
import { meetings } from './meetings.js';
import { members } from './members.js';
import { routine } from './routine.js';
import { shifts } from './shifts.js';
import { tickets } from './tickets.js';
import { createTimeline } from './timeline.js';
import { work } from './work.js';

// Each puts its scenes on the timeline.
const AREAS = [
  members,
  shifts,
  routine,
  attendance,
  corrections,
  leave,
  work,
  drive,
  tickets,
  assets,
  meetings,
  chat,
  articles,
  billing,
  expenses,
];

/** Fills an empty database with the demo company as it stands at `now`. */
export async function seedDemo(now = Date.now()) {
  const demo = createTimeline(now);
  for (const area of AREAS) area(demo);
  await demo.play();
}
