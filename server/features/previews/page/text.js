import { element } from './host.js';
import { showZoomable } from './zoom.js';

export const show = ({ text }) => showZoomable(element('pre', {}, text.replace(/\r\n?/g, '\n')));
