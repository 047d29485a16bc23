/** The file that is chosen for an import: members, of whom one is ready and one has much to fix. */
export const CHOSEN_FILE = {
  name: 'Staff.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(`Nom,Courriel,Rôle,Responsable,CP,Matricule
Noé Nouveau,noe@example.com,Employé,,12.5,1
Léa Lenoir,lea,Chef,nobody@example.com,beaucoup,2`),
};

/** The dialogs, menus and other views of a screen. Each is reached by the controls whose labels have these keys. */
export const STEPS = {
  Asset: [['assets.takeBack'], ['assets.retire']],
  Chat: [['chat.start'], ['chat.start', 'chat.newMessage']],
  Conversation: [
    ['chat.attach'],
    ['chat.options'],
    ['chat.options', 'chat.readBy'],
    ['chat.options', 'common.delete'],
  ],
  ConversationDetails: [['chat.rename'], ['chat.removeNamed']],
  Expense: [['expenses.showReceipt']],
  Expenses: [['exports.title']],
  Folder: [
    ['files.folders'],
    ['files.add'],
    ['files.add', 'files.newFolder'],
    ['files.actions'],
    ['files.actions', 'files.move'],
  ],
  Holidays: [['holidays.add']],
  ImportMembers: [['imports.choose']],
  LeaveCalendar: [['leave.record']],
  Meeting: [['meetings.cancel']],
  MemberLeave: [['leave.balances.adjust']],
  MyRequests: [['requests.new']],
  NewMember: [['common.save']],
  NewExpense: [['expenses.currency']],
  Permissions: [['permissions.modules.expenses.title']],
  Reports: [
    ['reports.changePeriod'],
    ['reports.names.tickets', 'reports.showTable'],
    ['reports.names.attendance', 'reports.payroll'],
  ],
  Request: [['approvals.reject'], ['approvals.withNote']],
  Task: [['time.add'], ['comments.edit']],
  Tasks: [['tasks.priority'], ['tasks.showBoard']],
  WorkspaceSettings: [['workspaceSettings.timeZone']],
};
