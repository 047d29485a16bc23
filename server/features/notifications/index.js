import './models.js';

export const routes = [];
