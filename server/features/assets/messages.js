export const messages = {
  en: {
    errors: {
      serial_taken: 'Another asset already has this serial number.',
      asset_retired: 'This asset is retired. Put it back in service first.',
    },
    holdings: { assets: { title: 'Equipment', left: 'It stays in their name until it is taken back.' } },
    invalid: { holder: 'Choose someone whose equipment you manage.' },
    notifications: {
      asset_assigned: { title: '%{actor} assigned you equipment', body: '%{name}' },
      assets_assigned: { title: '%{actor} assigned you equipment', body: '%{count} items' },
    },
  },
  fr: {
    errors: {
      serial_taken: 'Un autre équipement porte déjà ce numéro de série.',
      asset_retired: 'Cet équipement est hors service. Remettez-le d’abord en service.',
    },
    holdings: { assets: { title: 'Matériel', left: 'Il reste à son nom jusqu’à sa restitution.' } },
    invalid: { holder: 'Choisissez une personne dont vous gérez le matériel.' },
    notifications: {
      asset_assigned: { title: '%{actor} vous a attribué du matériel', body: '%{name}' },
      assets_assigned: { title: '%{actor} vous a attribué du matériel', body: '%{count} équipements' },
    },
  },
};
