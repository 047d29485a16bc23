const status = (icon, tone, label) => ({ icon, tone, label });

/** How each status looks, wherever it shows. */
export const STATUSES = {
  entry: {
    open: status('progress-clock', 'blue', 'status.open'),
    closed: status('check-circle', 'green', 'status.closed'),
    missed: status('alert', 'orange', 'status.missed'),
    absent: status('close-circle', 'red', 'status.absent'),
  },
  day: {
    working: status('progress-clock', 'blue', 'status.working'),
    worked: status('check-circle', 'green', 'status.worked'),
    missed: status('alert', 'orange', 'status.missed'),
    late: status('clock-alert', 'orange', 'status.late'),
    absent: status('close-circle', 'red', 'status.absent'),
    expected: status('circle-outline', 'grey', 'status.expected'),
    off: status('minus', 'grey', 'status.off'),
  },
  request: {
    pending: status('timer-sand', 'orange', 'status.pending'),
    approved: status('check-circle', 'green', 'status.approved'),
    rejected: status('close-circle', 'red', 'status.rejected'),
  },
  mark: {
    waiting: status('cloud-upload-outline', 'orange', 'status.waiting'),
    correctionAsked: status('timer-sand', 'orange', 'status.correctionAsked'),
    offline: status('cloud-off-outline', 'grey', 'status.offline'),
    clockSkewed: status('clock-alert-outline', 'red', 'status.clockSkewed'),
  },
};
