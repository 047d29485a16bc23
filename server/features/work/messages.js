const onTask = (title) => ({ title, body: '%{title}' });

export const messages = {
  en: {
    holdings: {
      timer: { title: 'Running timer', left: 'It is stopped now.' },
      tasks: { title: 'Open tasks', left: 'They stay assigned to this member.' },
      givenTasks: { title: 'Open tasks that they gave to others', left: 'They stay with their assignees.' },
      projects: { title: 'Projects that they run', left: 'They go on with their other members.' },
    },
    errors: {
      given_task: 'This task was given to you. Ask whoever gave it to delete it.',
      taken_over: 'A colleague now has this task. Ask a manager to delete it.',
      completed_since: 'This task has been completed since then.',
      others_time:
        'Colleagues have logged time on this task. Ask their manager, or an administrator, to delete it.',
      no_timer: 'You have no timer on this task.',
      project_has_expenses: 'This project has approved expenses. Mark it as done instead.',
      project_has_tasks: 'This project has tasks. Mark it as done instead, or move its tasks first.',
    },
    invalid: {
      assignee: 'You cannot give a task to this person.',
      project: 'This project does not exist, or is not yours to see.',
      task: 'This task does not exist, or is not yours to see.',
      oneLevel: 'A subtask cannot have subtasks of its own.',
      fixedParent: 'A task cannot be moved under another, or out from under one.',
      subtaskProject: 'A subtask stays in the project of its parent task.',
      minutes: 'The minutes do not match the start and the end.',
      overADay: 'One entry covers at most 24 hours.',
    },
    notifications: {
      task_assigned: onTask('%{actor} assigned you a task'),
      task_completed: onTask('%{actor} completed a task'),
      task_reopened: onTask('%{actor} reopened a task'),
      task_rescheduled: onTask('%{actor} changed a due date'),
      task_due: onTask('A task is due on %{dueDate}'),
      task_overdue: onTask('A task is overdue'),
      task_commented: { title: '%{actor} commented on “%{title}”', body: '%{excerpt}' },
      project_joined: { title: '%{actor} added you to a project', body: '%{name}' },
    },
  },
  fr: {
    holdings: {
      timer: { title: 'Chronomètre en cours', left: 'Il est arrêté maintenant.' },
      tasks: { title: 'Tâches ouvertes', left: 'Elles restent attribuées à ce membre.' },
      givenTasks: {
        title: 'Tâches ouvertes confiées à d’autres',
        left: 'Elles restent à ceux qui les ont reçues.',
      },
      projects: { title: 'Projets pilotés', left: 'Ils continuent avec leurs autres membres.' },
    },
    errors: {
      given_task: 'Cette tâche vous a été confiée. Demandez à son auteur de la supprimer.',
      taken_over: 'Cette tâche a été confiée à un collègue. Demandez à un responsable de la supprimer.',
      completed_since: 'Cette tâche a été terminée entre-temps.',
      others_time:
        'Des collègues ont saisi du temps sur cette tâche. Demandez à leur responsable, ou à un administrateur, de la supprimer.',
      no_timer: 'Vous n’avez pas de chrono sur cette tâche.',
      project_has_expenses: 'Ce projet a des dépenses acceptées. Marquez-le plutôt comme terminé.',
      project_has_tasks: 'Ce projet contient des tâches. Marquez-le comme terminé, ou déplacez-les d’abord.',
    },
    invalid: {
      assignee: 'Vous ne pouvez pas confier de tâche à cette personne.',
      project: 'Ce projet n’existe pas, ou vous n’y avez pas accès.',
      task: 'Cette tâche n’existe pas, ou vous n’y avez pas accès.',
      oneLevel: 'Une sous-tâche ne peut pas avoir ses propres sous-tâches.',
      fixedParent: 'Une tâche ne peut pas changer de tâche parente.',
      subtaskProject: 'Une sous-tâche reste dans le projet de sa tâche parente.',
      minutes: 'Les minutes ne correspondent pas au début et à la fin.',
      overADay: 'Une saisie couvre au plus 24 heures.',
    },
    notifications: {
      task_assigned: onTask('%{actor} vous a confié une tâche'),
      task_completed: onTask('%{actor} a terminé une tâche'),
      task_reopened: onTask('%{actor} a rouvert une tâche'),
      task_rescheduled: onTask('%{actor} a modifié une échéance'),
      task_due: onTask('Une tâche est à terminer le %{dueDate}'),
      task_overdue: onTask('Une tâche est en retard'),
      task_commented: { title: '%{actor} a commenté « %{title} »', body: '%{excerpt}' },
      project_joined: { title: '%{actor} vous associe à un projet', body: '%{name}' },
    },
  },
};
