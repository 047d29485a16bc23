import { randomUUID } from 'node:crypto';
import { createAsset, updateAsset } from '../../server/features/assets/service.js';
import { ADMIN } from './company.js';
import { addWorkingDays } from './timeline.js';

const STOCK = { assignedTo: null };
const RETIRED = { retired: true };

// Each is `[name, serial, moves, notes]`. A move is a holder's short name, or one of the above.
const ASSETS = [
  ['ThinkPad T14', 'PF4K2M7Q', ['theo', STOCK, 'camille'], 'With its charger and a sleeve.'],
  ['Badge atelier', '000417', ['camille']],
  ['Fluke 117 multimeter', '58120394WS', ['camille'], 'Calibrated each September.'],
  ['ThinkPad X1 Carbon', 'PF3Z81LD', ['karim']],
  ['Fairphone 5', '356938035643809', ['karim']],
  ['Station de soudage Weller', 'WE1010-2291', ['joao', 'priya']],
  ['MacBook Pro 14″', 'C02GK1XQMD6T', ['yuki']],
  ['Dell Latitude 5440', '7HQ2LX3', ['sofia']],
  ['Dell Latitude 7340', '9BT5RW3', ['helene']],
  ['Zebra TC22 scanner', '23145522501', ['francois']],
  ['Clés du showroom', '', ['mateo', 'chloe']],
  ['Dell 27″ monitor', 'CN0M3TW8', []],
  ['iPad 10', 'DMPH72KQ', ['olivier', STOCK]],
  ['HP ProBook 450', '5CD9217XKB', ['benoit', RETIRED], 'The hinge is broken.'],
];

export function assets({ on, today, viewers }) {
  for (const [name, serial, moves, notes] of ASSETS) {
    const id = randomUUID();
    on(addWorkingDays(today, -26), '11:00', () => createAsset(viewers[ADMIN], { id, name, serial, notes }));
    moves.forEach((move, index) =>
      on(addWorkingDays(today, 8 * index - 25), '11:10', () =>
        updateAsset(viewers[ADMIN], id, typeof move === 'string' ? { assignedTo: viewers[move].id } : move),
      ),
    );
  }
}
