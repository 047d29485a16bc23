import { binItem } from '../../server/features/drive/bin.js';
import { createItem } from '../../server/features/drive/service.js';
import { publishFolder, shareFolder } from '../../server/features/drive/shares.js';
import { addWorkingDays } from './timeline.js';
import { lampPicture, priceList, uploaded } from './uploads.js';

const PARTS = [
  ['Part', 'Quantity', 'Price'],
  ['Brass stem, 32 cm', 140, 18.4],
  ['Linen shade, ivory', 146, 22.9],
  ['Fabric cable, 1.8 m', 150, 3.15],
  ['Chandelier frame', 2, 1260],
];

export function drive({ on, today, viewers }) {
  const folder = async (who, name, parentId) =>
    (await createItem(viewers[who], { kind: 'folder', name, parentId })).id;
  const file = async (who, parentId, name, content) =>
    createItem(viewers[who], {
      kind: 'file',
      parentId,
      attachmentId: await uploaded(viewers[who], name, content),
    });

  on(addWorkingDays(today, -12), '10:20', async () => {
    const handbook = await folder('helene', 'Company handbook');
    await file(
      'helene',
      handbook,
      'Welcome.txt',
      'Welcome to Valmont.\n\nThe workshop opens at 06:00. Badges are at the front desk.\n',
    );
    await file(
      'helene',
      await folder('helene', 'Sécurité', handbook),
      'Numéros utiles.csv',
      'Service;Poste\nAccueil;100\nInfirmerie;115\nMaintenance;230\n',
    );
    await publishFolder(viewers.helene, handbook);
  });

  on(addWorkingDays(today, -6), '11:05', async () => {
    const hotel = await folder('karim', 'Hôtel Belvédère');
    await file('karim', hotel, 'Parts list.xlsx', priceList('Parts', PARTS));
    await shareFolder(viewers.karim, hotel, viewers.camille.id, { canEdit: true });
    await shareFolder(viewers.karim, hotel, viewers.sofia.id, { canEdit: false });
    const samples = await folder('camille', 'Samples', hotel);
    await file('camille', samples, 'Ivory shade.jpg', lampPicture('#f5ecd7', '#546e7a'));
    await file('camille', samples, 'Green shade.jpg', lampPicture('#2e7d32', '#d7ccc8'));
    await binItem(viewers.camille, (await file('camille', null, 'Old cutting list.txt', '140 × 1.6 m\n')).id);
  });
}
