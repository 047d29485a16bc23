// By project, each is `[title, assignee, due, more]`. `due` is in days from today, and may be null.
// `begun` and `done` are in working days ago, as is the first value of each of `time` and `comments`.
export const TASKS = {
  belvedere: [
    ['Get the sample lamp approved by the hotel', 'siobhan', -21, { priority: 'high', done: 16 }],
    ['Order brass tube and linen', 'karim', -18, { done: 14, time: [[14, 45]] }],
    ['Invoice the 30% deposit', 'sofia', -14, { done: 11, time: [[11, 20]] }],
    [
      'Turn the 140 brass bases',
      'joao',
      -6,
      {
        priority: 'high',
        done: 4,
        time: [
          [7, 210],
          [5, 195],
          [4, 120],
        ],
      },
    ],
    [
      'Wire and test the first 70 lamps',
      'camille',
      0,
      {
        priority: 'urgent',
        description:
          'Black fabric cable, 1.8 m, with the switch 30 cm from the base. Note each serial number on the test sheet.',
        begun: 4,
        time: [
          [4, 185],
          [3, 150],
          [2, 95, 'karim'],
          [1, 170],
        ],
        subtasks: [
          ['Cut and strip the cables', 'camille', null, { done: 3 }],
          ['Fit the lamp holders', 'camille', null, { done: 1 }],
          ['Run the insulation test', 'camille'],
          ['Stick on the serial numbers', 'camille'],
        ],
        comments: [
          [3, 'camille', 'Six of the lamp holders arrived cracked. Do we have spares?'],
          [3, 'karim', 'There is a box of twenty on the top shelf of the stockroom. I’ll claim for the six.'],
          [1, 'camille', 'Found them, thanks. All 70 are wired, so only the test and the labels are left.'],
        ],
      },
    ],
    [
      'Contrôler les coutures des abat-jour',
      'marie',
      -1,
      {
        priority: 'high',
        begun: 3,
        time: [
          [3, 140],
          [1, 75],
        ],
        comments: [
          [2, 'marie', 'Le deuxième rouleau de lin est un peu plus foncé que le premier.'],
          [1, 'karim', 'Garde une seule teinte par étage, ça ne se verra pas.'],
        ],
      },
    ],
    ['Polish and lacquer the second batch', 'theo', 3, { begun: 1, time: [[1, 130]] }],
    ['Confirm the delivery slot with the hotel', 'karim', 0, { priority: 'high' }],
    ['Book a lorry with a tail lift', 'ingrid', 2],
    ['Pack the first delivery', 'camille', 4],
    ['Draw up the fitting plan for the chandeliers', 'karim', 5, { begun: 2, time: [[2, 80]], timed: true }],
    ['Invoice the first delivery', 'sofia', 6],
  ],
  aurore: [
    [
      'Dessiner les trois formes',
      'elodie',
      -24,
      {
        done: 18,
        time: [
          [20, 200],
          [19, 180],
        ],
      },
    ],
    ['Choose a glassblower', 'yuki', -17, { priority: 'high', done: 12 }],
    [
      'Remake the mould for the large shade',
      'jonas',
      -4,
      {
        priority: 'urgent',
        begun: 6,
        time: [
          [6, 190],
          [2, 160],
        ],
        comments: [
          [
            5,
            'jonas',
            'The first mould cracked on the third firing. Graphite would last, but it costs €3,400.',
          ],
          [4, 'yuki', 'That takes us over budget. Hélène, can we go ahead?'],
          [4, 'helene', 'Yes. We can’t go to Milan without the large one.'],
        ],
      },
    ],
    ['Assemble the dimmable prototype', 'camille', -2, { priority: 'high', begun: 5, time: [[5, 110]] }],
    ['Estimate assembly time for each pendant', 'karim', -3],
    ['Sign off the retail prices', 'helene', 0, { priority: 'high' }],
    ['Préparer les photos du catalogue', 'elodie', 16, { priority: 'low' }],
  ],
  showroom: [
    ['Get three quotes for the joinery', 'olivier', -30, { done: 23 }],
    [
      'Repeindre le mur du fond',
      'mateo',
      -20,
      {
        done: 15,
        time: [
          [16, 180],
          [15, 120],
        ],
      },
    ],
    ['Install the lighting track', 'camille', -15, { priority: 'high', done: 12, time: [[12, 205]] }],
    ['Refaire les étiquettes de prix', 'chloe', -12, { priority: 'low', done: 9 }],
    ['Pay the joiner’s final invoice', 'sofia', -9, { done: 7 }],
  ],
  packaging: [
    ['Weigh the plastic in each box', 'francois', -19, { done: 14, time: [[14, 60]] }],
    [
      'Drop-test the moulded pulp inserts',
      'emre',
      null,
      {
        begun: 10,
        comments: [[9, 'emre', 'Two shades out of five broke at 80 cm. The corners need to be thicker.']],
      },
    ],
    ['Redesign the box for floor lamps', 'jonas', null, { priority: 'low' }],
    ['Try paper tape on the packing line', 'priya', null, { priority: 'low' }],
  ],
  fair: [
    ['Reserve the stand', 'helene', -7, { priority: 'urgent', done: 6 }],
    [
      'Choose the stand builder',
      'helene',
      3,
      {
        begun: 3,
        time: [[3, 50]],
        subtasks: [
          ['Compare the three quotes', 'sofia', null, { done: 2 }],
          ['Call two of their past clients', 'helene'],
        ],
      },
    ],
    ['Pay the deposit for the stand', 'sofia', 0, { priority: 'urgent' }],
    ['List the architects to invite', 'siobhan', 20],
    ['Book trains and hotel rooms', 'olivier', 27, { priority: 'low' }],
  ],
  safety: [
    ['Check every fire extinguisher', 'lukasz', -10, { done: 8, time: [[8, 40]] }],
    ['Refaire le marquage au sol', 'maelle', -5, { done: 3 }],
    ['Replace the filter of the soldering hood', 'camille', -1],
    ['Test the emergency lights at night', 'moussa', 1, { priority: 'high' }],
    ['Book the first-aid refresher', 'aicha', 9],
    ['Update the risk assessment', 'karim', 12],
  ],
};

/** In no project. Each is its assignee's own. */
export const OWN_TASKS = [
  ['Order more heat-shrink tubing', 'camille', 2, { priority: 'low' }],
  ['Tidy the cable rack', 'camille', null, { priority: 'low' }],
  ['Plan next month’s rota', 'karim', 2],
  ['Reconcile the bank statement', 'sofia', -2, { priority: 'high', begun: 2, time: [[2, 90]] }],
  ['File the VAT return', 'sofia', 4, { priority: 'high' }],
  ['Renew the workshop’s insurance', 'helene', -1, { priority: 'high' }],
  ['Prepare the board meeting', 'helene', 6],
];
