import sql from 'sql-template-tag';
import { seenThrough } from '../../core/access/seen.js';
import { bestMatches } from '../../core/database/textSearch.js';
import { Project, Task } from './models.js';
import { projects, tasks } from './policy.js';

export const searchTasks = (asked) =>
  bestMatches(asked, {
    model: Task,
    isVast: true,
    shown: tasks.shows(asked.viewer, 'hit'),
    title: sql`title`,
    columns: sql`title, description AS text, status`,
  });

export const searchProjects = (asked) =>
  bestMatches(asked, {
    model: Project,
    shown: projects.shows(asked.viewer, 'hit'),
    words: sql`searchable(name || ' ' || description)`,
    title: sql`name`,
    columns: sql`name AS title, description AS text, status`,
  });

export const seenTasks = seenThrough(tasks);
export const seenProjects = seenThrough(projects);

export async function deletedTasks(ids) {
  const left = await Task.findAll({ where: { id: ids }, attributes: ['id'] });
  return ids.filter((id) => !left.some((task) => task.id === id));
}
