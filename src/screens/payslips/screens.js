export { NewPayslipScreen, ReplacePayslipScreen } from './PayslipForm.js';
export { PayslipScreen } from './PayslipScreen.js';
export { PayslipsScreen } from './PayslipsScreen.js';
export { PublishedPayslipsScreen } from './PublishedPayslipsScreen.js';
